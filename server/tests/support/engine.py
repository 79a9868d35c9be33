from dev.canned_report import build_canned_report


class StubEngine:
    """Answers with a canned report, and records its requests."""

    def __init__(self):
        self.requests = []
        self.side_effects = []
        """Functions of the request, one for each call in turn, that run during the analysis."""

    def analyse_clip(self, request):
        self.requests.append(request)
        if self.side_effects:
            self.side_effects.pop(0)(request)
        return build_canned_report(request.event).model_dump_json()


def raise_engine_error(_request):
    raise RuntimeError("the engine crashed")
