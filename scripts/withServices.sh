#!/usr/bin/env bash
# Runs a command with a throwaway PostgreSQL and SeaweedFS on 127.0.0.1, and
# stops them afterwards. With no command, it runs the server's tests on them.
# Installs what is missing: PostgreSQL from Debian, SeaweedFS from conda-forge.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
	apt-get update -qq
	DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi
postgres_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)

seaweed=${XDG_CACHE_HOME:-$HOME/.cache}/property-tour-creator/seaweedfs
weed=$(command -v weed || echo "$seaweed/bin/weed")
if [ ! -x "$weed" ]; then
	micromamba create -y -q -p "$seaweed" -c conda-forge seaweedfs
fi

work=$(mktemp -d /tmp/tours-services.XXXXXX)
mkdir "$work/postgres" "$work/seaweed"

# PostgreSQL refuses to run as root.
as_postgres() { "$@"; }
if [ "$(id -u)" = 0 ]; then
	chmod 711 "$work"
	chown postgres "$work/postgres"
	as_postgres() { (cd / && runuser -u postgres -- "$@"); }
fi

stop() {
	if [ -n "${weed_pid:-}" ]; then
		kill -9 "$weed_pid" && wait "$weed_pid" || true
	fi 2>/dev/null
	as_postgres "$postgres_bin/pg_ctl" -s -D "$work/postgres" -m immediate stop || true
	rm -rf "$work"
}
trap stop EXIT

read -r postgres_port s3_port ports < <(node -e '
	const servers = Array.from({ length: 9 }, () => net.createServer().listen(0, "127.0.0.1"));
	Promise.all(servers.map(server => events.once(server, "listening"))).then(() => {
		console.log(servers.map(server => server.address().port).join(" "));
		servers.forEach(server => server.close());
	});')
port_flags=()
for name in master.port master.port.grpc volume.port volume.port.grpc \
	filer.port filer.port.grpc s3.port.grpc; do
	read -r port ports <<<"$ports"
	port_flags+=("-$name=$port")
done

export TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$postgres_port/postgres
export TEST_S3_URL=http://127.0.0.1:$s3_port/tours
export TEST_S3_ACCESS_KEY_ID=tours TEST_S3_SECRET_ACCESS_KEY=not-a-secret

AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
	"$weed" server -dir="$work/seaweed" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
	-master.telemetry=false -master.raftHashicorp -master.volumeSizeLimitMB=256 \
	-volume.max=32 -volume.minFreeSpace=100MiB \
	-filer.localSocket="$work/filer.sock" -s3.localSocket="$work/s3.sock" \
	-s3 -s3.port="$s3_port" -s3.port.iceberg=0 "${port_flags[@]}" \
	>"$work/seaweed.log" 2>&1 &
weed_pid=$!

as_postgres "$postgres_bin/initdb" -D "$work/postgres" -U postgres -A trust -E UTF8 --no-sync >/dev/null
as_postgres "$postgres_bin/pg_ctl" -s -w -D "$work/postgres" -l "$work/postgres/log" \
	-o "-p $postgres_port -h 127.0.0.1 -k $work/postgres" start

node server/testing/createBucket.js || { tail -40 "$work/seaweed.log"; exit 1; }

if [ $# = 0 ]; then
	node viewer/build.js
	set -- npm test -w server
fi
"$@"
