import time
from collections.abc import Iterator
from contextlib import contextmanager


class StageTimer:
    """Collects the duration of each stage of a job, for its log line."""

    def __init__(self) -> None:
        self.durations_ms: dict[str, int] = {}

    @contextmanager
    def measure_stage(self, stage: str) -> Iterator[None]:
        start_sec = time.perf_counter()
        try:
            yield
        finally:
            self.durations_ms[stage] = round((time.perf_counter() - start_sec) * 1000)
