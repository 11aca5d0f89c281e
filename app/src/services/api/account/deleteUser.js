export const deleteUser = session => session.send('me', { method: 'delete' });
