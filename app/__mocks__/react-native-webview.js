// After src/WebView.ios.tsx. Tests reach the pages through testing/webPages.js.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { openWebPage } from '../testing/webPages';

export function WebView({ ref, ...props }) {
	const page = useRef(null);
	const latest = useRef(props);
	useEffect(() => {
		latest.current = props;
	});

	useImperativeHandle(ref, () => ({
		injectJavaScript: script => page.current.run(script),
	}));

	const { uri } = props.source;
	useEffect(() => {
		page.current = openWebPage(uri, () => latest.current);
		latest.current.onLoad?.({ nativeEvent: { url: uri } });
		return page.current.close;
	}, [uri]);

	return <View testID="web-view" {...props} />;
}

export default WebView;
