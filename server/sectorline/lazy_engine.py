from pathlib import Path

from sectorline.engine.interface import AnalysisEngine, AnalysisRequest


class LazyPoseEngine:
    """Loads PoseAnalysisEngine on first use: once in each worker process, and never in the API."""

    def __init__(self, model_directory: Path) -> None:
        self._model_directory = model_directory
        self._engine: AnalysisEngine | None = None

    def load_engine(self) -> AnalysisEngine:
        if self._engine is None:
            from sectorline.engine.pose_engine import PoseAnalysisEngine

            self._engine = PoseAnalysisEngine(self._model_directory)
        return self._engine

    def analyse_clip(self, request: AnalysisRequest) -> str:
        return self.load_engine().analyse_clip(request)
