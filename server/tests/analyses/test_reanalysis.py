import pytest

from tests.factories import create_completed_analysis
from tests.support.api import (
    get_outcome,
    get_used_count,
    post_analysis,
    script_engine,
    submit_analysis,
    upload_video,
)
from tests.support.database import list_populated_tables


@pytest.fixture
def video_id(client):
    return upload_video(client)


def test_reanalysis_needs_no_upload_and_counts_toward_the_quota(client, run_jobs, video_id):
    submit_analysis(client, video_id)
    run_jobs()

    path = submit_analysis(client, video_id, focusAreas=["block"])
    run_jobs()

    assert get_outcome(client, path) == ("complete", None)
    assert get_used_count(client) == 2


def test_reanalysis_keeps_the_date_of_the_throw(client, video_id):
    submit_analysis(client, video_id, thrownAt="2024-05-01T10:00:00Z")

    response = post_analysis(client, video_id, thrownAt="2024-06-01T10:00:00Z")

    assert response.json["thrownAt"] == "2024-05-01T10:00:00Z"


def test_reanalysis_inherits_the_details_that_it_omits(client, video_id):
    details = {"athleteLabel": "Sam", "handedness": "left", "distance": 40, "implementWeightKg": 1}
    submit_analysis(client, video_id, **details)

    assert post_analysis(client, video_id).json.items() >= details.items()


def test_reanalysis_cannot_erase_the_distance(client, video_id):
    submit_analysis(client, video_id, distance=40)

    assert post_analysis(client, video_id, distance=None).json["distance"] == 40


def test_reanalysis_for_another_athlete_moves_the_throw(client, user):
    first = create_completed_analysis(user, athlete_label="Sam")

    submit_analysis(client, first.video_id, athleteLabel="Kim")

    assert first.athlete_label == "Kim"


def test_reanalysis_as_another_event_does_not_inherit_the_distance(client, video_id):
    submit_analysis(client, video_id, distance=60)

    assert post_analysis(client, video_id, event="shot", shotStyle="glide").json["distance"] is None


def test_engine_gets_the_poses_that_it_stored_for_the_video(client, engine, run_jobs, video_id):
    cached_poses = []
    engine.side_effects = [
        lambda request: request.pose_cache_path.write_bytes(b"poses"),
        lambda request: cached_poses.append(request.pose_cache_path.read_bytes()),
    ]
    submit_analysis(client, video_id)
    run_jobs()

    submit_analysis(client, video_id)
    run_jobs()

    assert cached_poses == [b"poses"]


def test_refused_clip_can_be_analysed_as_another_event(client, run_jobs, video_id):
    script_engine(client, {"kind": "no_throw", "reason": "wrong_event"})
    refused_path = submit_analysis(client, video_id)
    run_jobs()

    path = submit_analysis(client, video_id, event="hammer")
    client.delete(refused_path)
    run_jobs()

    assert get_outcome(client, path) == ("complete", None)


def test_edit_of_the_throw_reaches_every_analysis_of_the_video(client, user):
    first = create_completed_analysis(user)
    second = create_completed_analysis(user, video=first.video)

    client.patch(f"/analyses/{first.id}", json={"distance": 40, "title": "Final"})

    assert (second.distance, second.title) == (40, None)


def test_deleting_a_reanalysis_deletes_only_its_images(client, object_store, run_jobs, video_id):
    submit_analysis(client, video_id)
    run_jobs()
    expected_keys = list(object_store.list_keys(""))
    path = submit_analysis(client, video_id)
    run_jobs()

    client.delete(path)
    run_jobs()

    assert list(object_store.list_keys("")) == expected_keys


def test_video_is_deleted_with_its_last_analysis(client, object_store, run_jobs, video_id):
    paths = [submit_analysis(client, video_id), submit_analysis(client, video_id)]
    run_jobs()

    for path in paths:
        client.delete(path)
    run_jobs()

    assert list_populated_tables() == {"users", "quota_charges"}
    assert list(object_store.list_keys("")) == []
