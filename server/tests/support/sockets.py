from redis import Redis

from dev.processes import wait_until


def wait_for_socket_subscription(settings):
    """An API process subscribes to Redis in a thread that its first connection starts."""
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_channels(f"{settings.redis_key_prefix}:*"))
