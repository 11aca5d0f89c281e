import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { retry: false },
		// A button pressed offline says so, and does not wait unseen.
		mutations: { networkMode: 'always' },
	},
});
