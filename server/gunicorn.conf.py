"""gunicorn reads this file from its working directory. PORT and WEB_CONCURRENCY also apply."""

wsgi_app = "sectorline.wsgi:app"
# Each WebSocket holds a thread while its phone waits for a result. Threads start on demand.
threads = 500
control_socket_disable = True
