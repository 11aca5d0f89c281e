import { useIsFocused } from '@react-navigation/native';
import { embedHtml } from '@tours/viewer/dist/embed';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WebFrame } from '@/components/atoms/WebFrame/WebFrame';
import { styles } from './styles';

/**
 * A tour's 360° view. It goes to `sceneId` whenever that changes, at `view` if
 * one is given. It remembers where the user looks, so a page that was killed,
 * or closed while another screen was in front, comes back the same.
 */
export function Panorama({
	ref,
	tour,
	pictures,
	mode = 'visit',
	sceneId,
	view,
	style,
	onScene,
	onView,
	onTap,
	onMarkerPress,
	onMarkerMove,
}) {
	const { t } = useTranslation('panorama');
	const isFocused = useIsFocused();
	const frame = useRef(null);
	const place = useRef({});
	const asked = useRef({});
	const sentContent = useRef(null);
	const isReady = useRef(false);

	function send(message) {
		if (isReady.current) frame.current?.send(JSON.stringify(message));
	}

	function show(target) {
		sentContent.current = { tour, pictures };
		if (!tour) return;
		const resume = place.current;
		send({ type: 'show', tour, pictures, mode, resume, ...target });
	}

	function lookAt(change) {
		place.current.view = { ...place.current.view, ...change };
		send({ type: 'look', view: change });
	}

	useImperativeHandle(ref, () => ({ lookAt }));

	useEffect(() => {
		const viewText = JSON.stringify(view);
		const isNewScene =
			sceneId !== asked.current.sceneId && sceneId !== place.current.sceneId;
		const isNewView = view && viewText !== asked.current.viewText;
		asked.current = { sceneId, viewText };
		if (isNewScene) place.current = { sceneId, view };
		const target = isNewScene ? place.current : {};

		const sent = sentContent.current;
		if (sent?.tour !== tour || sent?.pictures !== pictures) {
			show(target);
		} else if (isNewScene) send({ type: 'go', ...target });
		if (isNewView && !isNewScene) lookAt(view);
	});

	useEffect(() => {
		isReady.current &&= isFocused;
	}, [isFocused]);

	const handlers = {
		ready() {
			isReady.current = true;
			show();
		},
		scene(message) {
			if (message.sceneId === place.current.sceneId) return;
			place.current = { sceneId: message.sceneId };
			onScene?.(message.sceneId);
		},
		view(message) {
			// One from the room just left may still be on its way.
			if (message.sceneId !== place.current.sceneId) return;
			place.current.view = message.view;
			onView?.(message.view);
		},
		tap: ({ point }) => onTap?.(point),
		markerPress: onMarkerPress,
		markerMove: onMarkerMove,
	};

	function receive(text) {
		const { type, ...message } = JSON.parse(text);
		handlers[type]?.(message);
	}

	return (
		<View style={[styles.panorama, style]} testID="panorama">
			{isFocused && (
				<WebFrame
					ref={frame}
					name="panorama"
					title={t('title')}
					html={embedHtml}
					onMessage={receive}
				/>
			)}
		</View>
	);
}
