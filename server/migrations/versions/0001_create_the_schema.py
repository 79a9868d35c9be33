"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_deleted_accounts")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deleted_accounts_user_id")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("default_event", sa.String(length=32), nullable=False),
        sa.Column("handedness", sa.String(length=32), nullable=False),
        sa.Column("handedness_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("units", sa.String(length=32), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "fix_trackings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_key", sa.Text(), nullable=False),
        sa.Column("event", sa.String(length=32), nullable=False),
        sa.Column("fix_key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("phase_name", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_reason", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fix_trackings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "athlete_key", "event", "fix_key", name=op.f("pk_fix_trackings")
        ),
    )
    op.create_table(
        "revoked_tokens",
        sa.Column("token_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_revoked_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_id", name=op.f("pk_revoked_tokens")),
    )
    op.create_index(op.f("ix_revoked_tokens_user_id"), "revoked_tokens", ["user_id"], unique=False)
    op.create_table(
        "videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=False),
        sa.Column("trim_start_sec", sa.Double(), nullable=False),
        sa.Column("trim_end_sec", sa.Double(), nullable=False),
        sa.Column("rotation_deg", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_cut", sa.Boolean(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("frame_rate", sa.Double(), nullable=True),
        sa.Column("width_px", sa.Integer(), nullable=True),
        sa.Column("height_px", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_videos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(
        "ix_videos_uncut",
        "videos",
        ["uploaded_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_cut"),
    )
    op.create_index(op.f("ix_videos_user_id"), "videos", ["user_id"], unique=False)
    op.create_table(
        "analyses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("event", sa.String(length=32), nullable=False),
        sa.Column("focus_areas", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("handedness", sa.String(length=32), nullable=False),
        sa.Column("shot_style", sa.String(length=32), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("athlete_label", sa.Text(), nullable=True),
        sa.Column("athlete_key", sa.Text(), nullable=False),
        sa.Column("distance", sa.Double(), nullable=True),
        sa.Column("implement_weight_kg", sa.Double(), nullable=True),
        sa.Column("thrown_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("error_code", sa.String(length=32), nullable=True),
        sa.Column("no_throw", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("score", sa.Double(), nullable=True),
        sa.Column("model_version", sa.Text(), nullable=True),
        sa.Column("camera_view", sa.String(length=32), nullable=True),
        sa.Column("throw_type", sa.String(length=32), nullable=True),
        sa.Column("turn_count", sa.Integer(), nullable=True),
        sa.Column("release_sec", sa.Double(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("pose_track", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_analyses_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_analyses_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_analyses")),
    )
    op.create_index(
        "ix_analyses_athlete",
        "analyses",
        ["user_id", "athlete_key", "thrown_at", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_analyses_event",
        "analyses",
        ["user_id", "event", "thrown_at", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_analyses_history",
        "analyses",
        ["user_id", "thrown_at", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_analyses_pending",
        "analyses",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('queued', 'analysing')"),
    )
    op.create_index(op.f("ix_analyses_video_id"), "analyses", ["video_id"], unique=False)
    op.create_table(
        "fixes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("fix_key", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("impact", sa.String(length=32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("cue", sa.Text(), nullable=False),
        sa.Column("phase_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"], ["analyses.id"], name=op.f("fk_fixes_analysis_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fixes")),
        sa.UniqueConstraint("analysis_id", "rank", name=op.f("uq_fixes_analysis_id_rank")),
    )
    op.create_table(
        "key_frames",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("time_sec", sa.Double(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("athlete_box", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("joint_positions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_key_frames_analysis_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("analysis_id", "time_sec", name=op.f("pk_key_frames")),
    )
    op.create_table(
        "measurements",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("fix_key", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("phase_name", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("unit", sa.String(length=32), nullable=False),
        sa.Column("unit_description", sa.Text(), nullable=False),
        sa.Column("target_min", sa.Double(), nullable=True),
        sa.Column("target_max", sa.Double(), nullable=True),
        sa.Column("scale_min", sa.Double(), nullable=False),
        sa.Column("scale_max", sa.Double(), nullable=False),
        sa.Column("noise", sa.Double(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("time_sec", sa.Double(), nullable=False),
        sa.Column("joints", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("cue", sa.Text(), nullable=False),
        sa.Column("is_displaced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_measurements_analysis_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("analysis_id", "order", name=op.f("pk_measurements")),
    )
    op.create_table(
        "phases",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sub_score", sa.Double(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=True),
        sa.Column("end_sec", sa.Double(), nullable=True),
        sa.Column("key_frame_sec", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["analysis_id"], ["analyses.id"], name=op.f("fk_phases_analysis_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("analysis_id", "order", name=op.f("pk_phases")),
    )
    op.create_table(
        "quota_charges",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("analysis_id", sa.Uuid(), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_quota_charges_analysis_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quota_charges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quota_charges")),
    )
    op.create_index(
        op.f("ix_quota_charges_analysis_id"), "quota_charges", ["analysis_id"], unique=False
    )
    op.create_index(
        op.f("ix_quota_charges_user_id_local_date"),
        "quota_charges",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_table(
        "strengths",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_strengths_analysis_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("analysis_id", "order", name=op.f("pk_strengths")),
    )
    op.create_table(
        "unmeasured_checks",
        sa.Column("analysis_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("fix_key", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("phase_name", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["analysis_id"],
            ["analyses.id"],
            name=op.f("fk_unmeasured_checks_analysis_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("analysis_id", "order", name=op.f("pk_unmeasured_checks")),
    )
    op.create_table(
        "drills",
        sa.Column("fix_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("prescription", sa.Text(), nullable=False),
        sa.Column("cues", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("equipment", sa.Text(), nullable=False),
        sa.Column("how_to", sa.Text(), nullable=False),
        sa.Column("safety_note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fix_id"], ["fixes.id"], name=op.f("fk_drills_fix_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("fix_id", "order", name=op.f("pk_drills")),
    )


def downgrade() -> None:
    op.drop_table("drills")
    op.drop_table("unmeasured_checks")
    op.drop_table("strengths")
    op.drop_index(op.f("ix_quota_charges_user_id_local_date"), table_name="quota_charges")
    op.drop_index(op.f("ix_quota_charges_analysis_id"), table_name="quota_charges")
    op.drop_table("quota_charges")
    op.drop_table("phases")
    op.drop_table("measurements")
    op.drop_table("key_frames")
    op.drop_table("fixes")
    op.drop_index(op.f("ix_analyses_video_id"), table_name="analyses")
    op.drop_index(
        "ix_analyses_pending",
        table_name="analyses",
        postgresql_where=sa.text("status IN ('queued', 'analysing')"),
    )
    op.drop_index("ix_analyses_history", table_name="analyses")
    op.drop_index("ix_analyses_event", table_name="analyses")
    op.drop_index("ix_analyses_athlete", table_name="analyses")
    op.drop_table("analyses")
    op.drop_index(op.f("ix_videos_user_id"), table_name="videos")
    op.drop_index("ix_videos_uncut", table_name="videos", postgresql_where=sa.text("NOT is_cut"))
    op.drop_table("videos")
    op.drop_index(op.f("ix_revoked_tokens_user_id"), table_name="revoked_tokens")
    op.drop_table("revoked_tokens")
    op.drop_table("fix_trackings")
    op.drop_index(op.f("ix_users_deletion_requested_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("deleted_accounts")
