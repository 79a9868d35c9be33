from concurrent.futures import ThreadPoolExecutor

import pytest


@pytest.fixture(params=[1, 2], ids=lambda thread_count: f"{thread_count=}")
def executor(request):
    with ThreadPoolExecutor(request.param) as executor:
        yield executor
