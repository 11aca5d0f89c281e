import { RuleError } from '@tours/core/RuleError';
import { checkCredentials } from '../accounts/credentials.js';
import { deleteAccount } from '../accounts/deleteAccount.js';
import { addForm } from './addForm.js';
import { markup } from './html.js';
import { emailInput, passwordInput, sendPage } from './page.js';

const subscriptionWarning = markup`<p><strong>This does not cancel a subscription.</strong>
	Cancel it in the App Store or Google Play, or you will still be charged.</p>`;

/** The stores require a way to delete an account without the app. */
export function addDeletionPage(app, services) {
	addForm(app, services, {
		url: '/account/delete',
		title: 'Delete account',
		fields: (request, form, problem) => markup`
			<p>Your backed-up properties, tours and 360° photos are deleted for good,
				and your published links stop working at once.</p>
			${subscriptionWarning}
			${emailInput(form, problem)}
			${passwordInput(problem)}
			<label class="tick"><input type="checkbox" name="confirmed" value="yes">
				I understand that this cannot be undone</label>
			<button class="destructive">Delete my account</button>
			<a href="/auth/forgot">Forgot your password?</a>`,
		async submit({ body, ip }, reply) {
			const { id } = await checkCredentials(services, body, ip);
			if (!body.confirmed) {
				throw new RuleError('invalid_input', 'Tick the box to confirm.');
			}
			await deleteAccount(services, id);
			return sendPage(reply, 'Account deleted', [
				markup`<p>Your account and everything in it are gone.</p>`,
				subscriptionWarning,
			]);
		},
	});
}
