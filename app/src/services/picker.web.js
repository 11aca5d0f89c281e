const pick = (accept, multiple) =>
	new Promise(resolve => {
		const input = document.createElement('input');
		const finish = () => {
			input.remove();
			resolve(
				Array.from(input.files, file => ({
					uri: URL.createObjectURL(file),
					name: file.name,
					size: file.size,
				})),
			);
		};
		Object.assign(input, { type: 'file', hidden: true, accept, multiple });
		input.addEventListener('change', finish);
		input.addEventListener('cancel', finish);
		// Safari loses the choice of an input that is not in the page.
		document.body.append(input);
		input.click();
	});

export const pickFromLibrary = ({ multiple = false, videos = false } = {}) =>
	pick(videos ? 'image/*,video/*' : 'image/*', multiple);

export const pickFromFiles = ({ multiple = false } = {}) =>
	pick('image/*', multiple);
