import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFramePage } from './useFramePage';

const styles = StyleSheet.create({ frame: { flex: 1 } });

const fill = { position: 'absolute', width: '100%', height: '100%', border: 0 };

// The phone's bridge, which carries nothing but strings.
const bridge = `<script>
window.ReactNativeWebView = { postMessage: text => parent.postMessage(String(text), origin) };
addEventListener('message', event => event.source === parent && event.origin === origin && window.receive(event.data));
</script>`;

const withBridge = html =>
	html.replace(/^(\s*<!doctype html>)?/i, doctype => doctype + bridge);

const deliver = (iframe, text) =>
	iframe.contentWindow.postMessage(String(text), location.origin);

export function WebFrame({
	title,
	focusable = true,
	style,
	onMessage,
	onReset,
	...page
}) {
	const html = useMemo(() => withBridge(page.html), [page.html]);
	const { uri, view, open } = useFramePage({ ...page, html, deliver });

	const receive = useEffectEvent(({ source, origin, data }) => {
		const own = source && source === view.current?.contentWindow;
		if (own && origin === location.origin) onMessage?.(data);
	});
	useEffect(() => {
		const listener = event => receive(event);
		window.addEventListener('message', listener);
		return () => window.removeEventListener('message', listener);
	}, []);

	return (
		<View style={[styles.frame, style]}>
			{uri && (
				<iframe
					ref={view}
					src={uri}
					name={page.name}
					title={title ?? page.name}
					tabIndex={focusable ? undefined : -1}
					style={fill}
					onLoad={() => open() || onReset?.()}
				/>
			)}
		</View>
	);
}
