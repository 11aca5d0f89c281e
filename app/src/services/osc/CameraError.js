// No reply says "busy": these all can mean it, under different HTTP statuses.
const kinds = {
	serviceUnavailable: 'busy',
	cameraInExclusiveUse: 'busy',
	disabledCommand: 'busy',
	invalidSessionId: 'busy',
	canceledShooting: 'cancelled',
	powerOffSequenceRunning: 'switchingOff',
	unactivated: 'unactivated',
	unknownCommand: 'unsupported',
	invalidParameterName: 'unsupported',
	invalidParameterValue: 'unsupported',
};

/** `kind` names an entry under `problems` in translations/en/osc.json. */
export class CameraError extends Error {
	constructor(kind, message = kind) {
		super(message);
		this.name = 'CameraError';
		this.kind = kind;
	}

	static fromReply({ code, message }) {
		return new CameraError(kinds[code] ?? 'failed', message || code);
	}
}

/** Gives `undefined` in place of a CameraError of these kinds. */
export const tolerating = (tolerated, promise) =>
	promise.catch(error => {
		if (!tolerated.includes(error.kind)) throw error;
	});
