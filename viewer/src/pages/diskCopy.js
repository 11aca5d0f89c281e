/** The classic script that holds a photo: `before`, its base64, `after`. */
export const diskCopy = imagePath => ({
	path: imagePath.replace(/^scenes\/(.*)\.jpg$/, 'from-disk/$1.js'),
	before: 'document.currentScript.photo="',
	after: '";\n',
});
