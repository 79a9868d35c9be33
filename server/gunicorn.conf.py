"""gunicorn reads this file from its working directory. PORT also applies."""

import os

wsgi_app = "sectorline.wsgi:app"
# One process is saturated by about 200 polling phones.
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each WebSocket holds a thread while its phone waits for a result. Threads start on demand.
threads = 500
control_socket_disable = True
# Longer than the app's poll interval and than a load balancer's usual idle timeout of 60 s.
keepalive = 75
