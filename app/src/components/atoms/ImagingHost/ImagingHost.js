import { pageHtml } from '@tours/imaging/dist/pageHtml';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { imagingPage } from '@/services/imagingJobs';
import { WebFrame } from '../WebFrame/WebFrame';

const styles = StyleSheet.create({
	// Not `display: none`: iOS suspends a web view that is out of the window.
	unseen: {
		position: 'absolute',
		width: 1,
		height: 1,
		opacity: 0,
		overflow: 'hidden',
		pointerEvents: 'none',
	},
});

/** The hidden page in which imaging jobs run. Mount it once, at the root. */
export const ImagingHost = observer(function ImagingHost() {
	if (!imagingPage.isWanted()) return null;
	return (
		<View aria-hidden style={styles.unseen}>
			<WebFrame
				ref={imagingPage.attach}
				name="imaging"
				html={pageHtml}
				focusable={false}
				onMessage={imagingPage.receive}
				onReset={imagingPage.reset}
				onError={imagingPage.giveUp}
			/>
		</View>
	);
});
