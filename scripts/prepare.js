// npm runs this before it packs us, which is also how it installs from git.
// It runs after an install in our own checkout too, and that needs no build.
const isOwnInstall =
	process.env.npm_config_local_prefix === process.cwd() &&
	!['pack', 'publish'].includes(process.env.npm_command);

if (!isOwnInstall) await import('./build.js');
