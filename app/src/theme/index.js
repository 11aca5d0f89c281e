export const colors = {
	ground: '#ffffff',
	ink: '#1a1a1a',
	secondary: '#666666',
	panel: '#f5f5f5',
	rule: '#d9d9d9',
	action: '#00ff00',
	attention: '#ff8800',
	danger: '#c40000',
	scrim: 'rgba(26, 26, 26, 0.6)',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const borders = { line: 2, heavy: 3 };

export const sizes = { target: 44, button: 48, icon: 22, column: 720 };

export const outline = { borderWidth: borders.line, borderColor: colors.ink };

export const tilt = { transform: [{ rotate: '-1deg' }] };

const loud = (fontSize, letterSpacing) => ({
	fontFamily: 'Bitter_900Black',
	fontSize,
	lineHeight: Math.round(fontSize * 1.25),
	letterSpacing,
	textTransform: 'uppercase',
});

export const type = {
	display: loud(36, 2),
	title: loud(24, 2),
	heading: loud(18, 1),
	label: loud(16, 1),
	tag: loud(12, 1),
	strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
	body: { fontSize: 16, lineHeight: 22 },
	small: { fontSize: 14, lineHeight: 19 },
};

/** Ground and text of anything that is filled: buttons, badges, notices. */
export const tones = {
	plain: { fill: colors.ground, text: colors.ink },
	quiet: { fill: colors.panel, text: colors.ink },
	ink: { fill: colors.ink, text: colors.ground },
	action: { fill: colors.action, text: '#000000' },
	attention: { fill: colors.attention, text: '#000000' },
	danger: { fill: colors.danger, text: colors.ground },
};
