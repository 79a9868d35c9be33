"""An engine that answers from a script, for states that a real clip cannot produce on demand."""

import threading
import time
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter
from redis import Redis

from dev.canned_report import FAKE_MODEL_VERSION, CannedResult, build_canned_report
from sectorline.config import Settings
from sectorline.engine.enums import NoThrowReason
from sectorline.engine.interface import AnalysisEngine, AnalysisRequest
from sectorline.engine.report import NoThrowDetails, NoThrowReport
from sectorline.error_codes import ErrorCode
from sectorline.media.errors import UnusableVideoError
from sectorline.media.probe import probe_video
from sectorline.schema import CamelCaseModel

SCRIPT_LIFETIME_SEC = 24 * 3600


class DelayedResponse(CamelCaseModel, extra="forbid"):
    delay_sec: float = Field(default=0, ge=0)


class ResultResponse(CannedResult, DelayedResponse):
    kind: Literal["result"] = "result"


class NoThrowResponse(NoThrowDetails, DelayedResponse):
    kind: Literal["no_throw"] = "no_throw"
    reason: NoThrowReason = NoThrowReason.NO_THROW


class MalformedResponse(DelayedResponse):
    kind: Literal["malformed"] = "malformed"
    text: str = '{"verdict": "throw", "score": '


class NoAnswerResponse(DelayedResponse):
    """Blocks until the analysis has timed out."""

    kind: Literal["no_answer"] = "no_answer"


class FailureResponse(DelayedResponse):
    """Fails the analysis with any errorCode, without its cause."""

    kind: Literal["failure"] = "failure"
    error_code: ErrorCode


EngineResponse = Annotated[
    ResultResponse | NoThrowResponse | MalformedResponse | NoAnswerResponse | FailureResponse,
    Field(discriminator="kind"),
]
_RESPONSE_ADAPTER: TypeAdapter[EngineResponse] = TypeAdapter(EngineResponse)


class FakeAnalysisEngine:
    """Consumes each user's scripted responses in order, and otherwise calls default_engine.

    The scripts are in Redis, because the API sets them and the worker reads them.
    """

    def __init__(self, settings: Settings, default_engine: AnalysisEngine) -> None:
        self._settings = settings
        self._redis = Redis.from_url(settings.redis_url)
        self._default_engine = default_engine
        # The dev worker runs jobs in threads, and an engine serves one clip at a time.
        self._default_engine_lock = threading.Lock()

    def set_responses(self, user_id: str, responses: list[EngineResponse]) -> None:
        key = self._build_script_key(user_id)
        pipeline = self._redis.pipeline()
        pipeline.delete(key)
        for response in responses:
            pipeline.rpush(key, response.model_dump_json())
        pipeline.expire(key, SCRIPT_LIFETIME_SEC)
        pipeline.execute()

    def analyse_clip(self, request: AnalysisRequest) -> str:
        response_json = self._redis.lpop(self._build_script_key(request.user_id))
        if isinstance(response_json, bytes):
            return self._play_response(_RESPONSE_ADAPTER.validate_json(response_json), request)
        with self._default_engine_lock:
            return self._default_engine.analyse_clip(request)

    def _build_script_key(self, user_id: str | None) -> str:
        return f"{self._settings.redis_key_prefix}:engine-responses:{user_id}"

    def _play_response(self, response: EngineResponse, request: AnalysisRequest) -> str:
        time.sleep(response.delay_sec)
        match response:
            case ResultResponse():
                duration_sec = probe_video(request.clip_path).duration_sec
                return build_canned_report(request.event, response, duration_sec).model_dump_json()
            case NoThrowResponse():
                report = NoThrowReport(model_version=FAKE_MODEL_VERSION, **dict(response))
                return report.model_dump_json()
            case MalformedResponse():
                return response.text
            case NoAnswerResponse():
                time.sleep(self._settings.analysis_timeout_sec)
                return ""
            case FailureResponse():
                raise UnusableVideoError(response.error_code, "the failure was scripted")
