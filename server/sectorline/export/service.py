"""Writes a user's analyses as CSV: a row for each measurement, or one row if there is none."""

import csv
import io
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import and_, func, select

from sectorline.analyses.models import NEWEST_FIRST, Analysis
from sectorline.analyses.result_models import FixRecord, MeasurementRecord, PhaseRecord
from sectorline.database import db
from sectorline.users.models import User

# A spreadsheet runs a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

EXPORT_COLUMNS = (
    Analysis.id.label("analysis_id"),
    Analysis.video_id,
    Analysis.thrown_at,
    Analysis.athlete_label,
    Analysis.event,
    Analysis.shot_style,
    Analysis.handedness,
    func.array_to_string(Analysis.focus_areas, " ").label("focus_areas"),
    Analysis.title,
    Analysis.note,
    Analysis.distance.label("distance_m"),
    Analysis.implement_weight_kg,
    Analysis.status,
    Analysis.error_code,
    Analysis.score,
    Analysis.camera_view,
    Analysis.throw_type,
    Analysis.turn_count,
    Analysis.model_version,
    MeasurementRecord.phase_name.label("phase"),
    PhaseRecord.sub_score.label("phase_score"),
    MeasurementRecord.fix_key.label("check_key"),
    MeasurementRecord.label.label("check"),
    MeasurementRecord.value,
    MeasurementRecord.unit,
    MeasurementRecord.unit_description,
    MeasurementRecord.target_min,
    MeasurementRecord.target_max,
    MeasurementRecord.noise,
    MeasurementRecord.score.label("check_score"),
    MeasurementRecord.status.label("check_status"),
    MeasurementRecord.time_sec,
    FixRecord.rank.label("fix_rank"),
    FixRecord.title.label("fix_title"),
)


def export_analyses_csv(user: User) -> str:
    is_measured_phase = and_(
        PhaseRecord.analysis_id == Analysis.id, PhaseRecord.name == MeasurementRecord.phase_name
    )
    is_measured_fix = and_(
        FixRecord.analysis_id == Analysis.id, FixRecord.fix_key == MeasurementRecord.fix_key
    )
    rows = db.session.execute(
        select(*EXPORT_COLUMNS)
        .outerjoin_from(Analysis, MeasurementRecord)
        .outerjoin(PhaseRecord, is_measured_phase)
        .outerjoin(FixRecord, is_measured_fix)
        .where(Analysis.user_id == user.id)
        .order_by(*NEWEST_FIRST, MeasurementRecord.order)
    )
    time_zone = ZoneInfo(user.time_zone)
    output = io.StringIO()
    # Quoting all text keeps a note in one cell where a spreadsheet also splits on semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(rows.keys())
    writer.writerows([_format_cell(value, time_zone) for value in row] for row in rows)
    return output.getvalue()


def _format_cell(value: object, time_zone: ZoneInfo) -> object:
    if isinstance(value, datetime):
        return value.astimezone(time_zone).isoformat(timespec="seconds")
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
