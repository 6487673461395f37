# Usage: browse.sh SECONDS
# Browses for Levare hosts with a private D-Bus and Avahi. It needs its own network, mount and PID
# namespaces, in which the daemons end with it.
set -eu

mount -t tmpfs tmpfs /run
mkdir /run/dbus
dbus-daemon --system --fork
avahi-daemon --daemonize --no-drop-root --no-chroot --no-rlimits --file "$(dirname "$0")/avahi.conf"
timeout "$1" avahi-browse --resolve --parsable _levare._tcp
