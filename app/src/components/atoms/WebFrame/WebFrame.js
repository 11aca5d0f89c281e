import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { rootUri } from '@/services/files';
import { useFramePage } from './useFramePage';

const styles = StyleSheet.create({
	frame: { flex: 1 },
	page: { backgroundColor: 'transparent' },
});

const deliver = (webView, text) =>
	webView.injectJavaScript(`window.receive(${JSON.stringify(text)});true;`);

/** One of the app's own pages, which can load the documents folder's files. */
export function WebFrame({
	title,
	focusable,
	style,
	onMessage,
	onReset,
	...page
}) {
	const { uri, view, open, close } = useFramePage({ ...page, deliver });
	const [life, setLife] = useState(0);

	// A web view whose process was killed stays blank until it is replaced.
	const restart = () => {
		close();
		setLife(life + 1);
		onReset?.();
	};

	return (
		<View style={[styles.frame, style]}>
			{uri && (
				<WebView
					key={life}
					ref={view}
					source={{ uri }}
					style={styles.page}
					accessibilityLabel={title}
					focusable={focusable}
					// An address off this list would be opened in the browser.
					originWhitelist={['*']}
					onShouldStartLoadWithRequest={({ url }) =>
						url.startsWith('file:') && url.endsWith(`/${page.name}.html`)
					}
					allowFileAccess
					allowFileAccessFromFileURLs
					allowingReadAccessToURL={rootUri}
					setSupportMultipleWindows={false}
					setBuiltInZoomControls={false}
					allowsLinkPreview={false}
					automaticallyAdjustContentInsets={false}
					bounces={false}
					scrollEnabled={false}
					overScrollMode="never"
					webviewDebuggingEnabled={__DEV__}
					onLoad={open}
					onError={event =>
						page.onError?.(new Error(event.nativeEvent.description))
					}
					onMessage={event => onMessage?.(event.nativeEvent.data)}
					onContentProcessDidTerminate={restart}
					onRenderProcessGone={restart}
				/>
			)}
		</View>
	);
}
