#!/bin/sh
# Runs the client tests in a network namespace that has only loopback, because indiserver listens
# on every interface and its drivers can scan the local network. Arguments are passed to Jest.
set -eu

for program in indiserver ip unshare; do
  if ! command -v "$program" >/dev/null; then
    echo "$program is missing. On Debian, install indi-bin, iproute2 and util-linux." >&2
    exit 1
  fi
done

exec unshare --map-root-user --net sh -c 'ip link set lo up && exec "$@"' sh \
  jest --runInBand --config "$(dirname "$0")/jest.config.js" "$@"
