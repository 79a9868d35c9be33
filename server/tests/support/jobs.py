from sectorline.database import db


def run_queued_jobs(app):
    """Take each job from Redis and run it in this process, until the queue is empty."""
    while job := pop_job(app):
        run_task(app, *job)


def pop_job(app):
    """Remove the next job from Redis and return its task name and arguments, or None."""
    with app.extensions["celery"].connection_or_acquire() as connection:
        message = connection.default_channel.basic_get("celery", no_ack=True)
    return message and (message.headers["task"], *message.payload[0])


def run_task(app, task_name, *arguments):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    celery.tasks[task_name].apply(arguments, throw=True)
    db.session.expire_all()
