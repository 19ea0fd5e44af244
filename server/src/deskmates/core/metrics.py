"""The Prometheus metrics of this process."""

from prometheus_client import Counter, Gauge, Histogram

HTTP_REQUEST_SECONDS = Histogram(
    "deskmates_http_request_seconds", "Duration of HTTP requests", ["method", "route", "status_code"]
)
CONNECTED_SOCKETS = Gauge("deskmates_connected_sockets", "Open Socket.IO connections")
ENDED_TURNS = Counter("deskmates_ended_turns", "Turns that ended", ["origin", "state"])
ENDED_JOBS = Counter("deskmates_ended_jobs", "Jobs that ended", ["type", "state"])
