"""Socket.IO: a connection joins its user's room and receives the status of their analyses."""

import logging
from uuid import UUID

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_socketio import SocketIO, join_room

from sectorline.analyses.models import Analysis
from sectorline.analyses.schemas import AnalysisStatusEvent
from sectorline.auth.tokens import TOKEN_ERRORS, load_token_user
from sectorline.config import Settings
from sectorline.errors import ApiError

ANALYSIS_STATUS_EVENT = "analysis_status"


def init_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack transports.
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:sockets",
        # The token is in the payload, not in a cookie, so an origin check would protect nothing.
        cors_allowed_origins="*",
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    socketio.on_event("connect", _authenticate_connection)


def publish_analysis_status(analysis: Analysis) -> None:
    """Push the committed status. If Redis is down, the app's poll delivers it instead."""
    payload = AnalysisStatusEvent.model_validate(analysis).model_dump(mode="json")
    _get_socketio().emit(ANALYSIS_STATUS_EVENT, payload, to=str(analysis.user_id))


def close_user_room(user_id: UUID) -> None:
    """Stop pushing to the user's open connections. A valid token can connect again."""
    _get_socketio().close_room(str(user_id))


def _get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


def _authenticate_connection(auth: object) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user = load_token_user(decode_token(str(token)))
    except (ApiError, *TOKEN_ERRORS):
        return False
    join_room(str(user.id))
    return True
