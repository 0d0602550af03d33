from config.celery import app


def test_every_scheduled_task_is_registered():
    app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in app.conf.beat_schedule.values()}

    assert scheduled_names <= set(app.tasks)


def test_schedule_runs_in_indian_time():
    assert str(app.timezone) == "Asia/Kolkata"
