import { z } from 'zod';

export const failureReply = z.object({
	error: z.object({ code: z.string().trim(), message: z.string().nullish() }),
});

export const infoReply = z.object({
	manufacturer: z.string(),
	model: z.string(),
});

export const stateReply = z.object({
	state: z.object({
		batteryLevel: z.number().nullish(),
		_apiVersion: z.number().nullish(),
		_captureStatus: z.string().nullish(),
		_latestFileUrl: z.string().nullish(),
		_cameraError: z.array(z.string()).nullish(),
		_cardState: z.string().nullish(),
	}),
});

export const commandReply = z.object({
	state: z.enum(['inProgress', 'done']),
	id: z.coerce.string().nullish(),
	results: z
		.object({
			sessionId: z.string().nullish(),
			fileUrl: z.string().nullish(),
			_fileGroup: z.array(z.string()).nullish(),
			options: z.record(z.string(), z.unknown()).nullish(),
		})
		.nullish(),
});
