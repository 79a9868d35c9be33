import pytest
from sqlalchemy import select

from dev import demo
from dev.demo_history import DEMO_THROWS
from sectorline.analyses.models import Analysis
from sectorline.database import db
from sectorline.users.models import User
from tests.support.api import get_clip_bytes
from tests.support.database import count_rows

EMAIL = "demo@example.com"


@pytest.fixture
def demo_user(app, monkeypatch, tmp_path):
    """A demo account with one throw, of a generated clip."""
    (tmp_path / DEMO_THROWS[0].clip.file_name).write_bytes(get_clip_bytes())
    monkeypatch.setattr(demo, "SAMPLE_DIRECTORY", tmp_path)
    monkeypatch.setattr(demo, "DEMO_THROWS", DEMO_THROWS[:1])
    demo.seed_demo_account(EMAIL)
    return db.session.scalar(select(User))


@pytest.mark.usefixtures("demo_user")
def test_second_seeding_adds_nothing():
    demo.seed_demo_account(EMAIL)

    assert count_rows(Analysis) == 1


def test_seeding_restores_a_deleted_demo_account(anonymous_client, create_client, demo_user):
    create_client(demo_user).post("/me/delete")

    demo.seed_demo_account(EMAIL)

    assert anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code == 204
    assert count_rows(Analysis) == 1
