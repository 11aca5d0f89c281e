let content = '';

export default {
	setString: text => void (content = text),
	getString: async () => content,
};
