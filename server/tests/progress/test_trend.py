from sectorline.engine.enums import ThrowEvent
from tests.factories import create_analysis, create_completed_analysis, create_user
from tests.support.database import record_queries


def list_scores(progress):
    return [point["score"] for point in progress["scorePoints"]]


def test_points_are_in_the_order_thrown(add_throw, get_progress):
    add_throw(-1, score=7.0)
    add_throw(-3, score=5.0)
    add_throw(-2, score=6.0)

    assert list_scores(get_progress()) == [5.0, 6.0, 7.0]


def test_pending_analysis_is_not_a_point(user, get_progress):
    create_analysis(user)

    assert list_scores(get_progress()) == []


def test_another_event_is_not_a_point(add_throw, get_progress):
    add_throw(event=ThrowEvent.JAVELIN)

    assert list_scores(get_progress()) == []


def test_another_users_throw_is_not_a_point(get_progress):
    create_completed_analysis(create_user())

    assert list_scores(get_progress()) == []


def test_no_label_selects_the_account_holder(add_throw, get_progress):
    add_throw(score=5.0)
    add_throw(score=8.0, athlete_label="Zoë")

    assert list_scores(get_progress()) == [5.0]


def test_label_matches_trimmed_and_in_any_case(add_throw, get_progress):
    add_throw(score=5.0)
    add_throw(score=8.0, athlete_label="Zoë")

    assert list_scores(get_progress(label=" ZOË ")) == [8.0]


def test_reanalysis_is_a_score_point(add_throw, add_reanalysis, get_progress):
    add_reanalysis(add_throw(score=6.0), score=6.0)

    assert list_scores(get_progress()) == [6.0, 6.0]


def test_reanalysis_is_not_a_second_distance_point(add_throw, add_reanalysis, get_progress):
    add_reanalysis(add_throw(distance=40), distance=40)

    assert len(get_progress()["distancePoints"]) == 1


def test_each_implement_weight_has_a_personal_best(add_throw, get_progress):
    add_throw(-3, distance=48, implement_weight_kg=1.5)
    add_throw(-2, distance=43, implement_weight_kg=2)
    add_throw(-1, distance=41, implement_weight_kg=2)

    bests = get_progress()["personalBests"]

    assert [(best["implementWeightKg"], best["distance"]) for best in bests] == [(2, 43), (1.5, 48)]


def test_query_count_does_not_grow_with_throws_or_fixes(add_throw, put_tracking, get_progress):
    query_counts = []
    for fix_key in ("discus.early_arm", "discus.bent_block_leg"):
        for distance in range(40, 49):
            add_throw(distance=distance)
        put_tracking(fixKey=fix_key)
        with record_queries() as queries:
            get_progress()
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
