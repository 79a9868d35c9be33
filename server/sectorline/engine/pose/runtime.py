"""Runs a TensorFlow Lite model on the CPU through LiteRT."""

import threading
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from ai_edge_litert.tools import flatbuffer_utils
from numpy.typing import NDArray

Tensor = NDArray[np.float32]


class _Session(NamedTuple):
    interpreter: Any
    input_index: int
    output_indices: list[int]


class TfliteModel:
    """A model with one input. Each calling thread gets its own single-threaded interpreter.

    Parallel single-threaded inferences scale better than one multi-threaded inference, and their
    output does not depend on the thread count.
    """

    def __init__(self, model_path: Path, output_names: Sequence[str]) -> None:
        self._model_content = _load_pruned_model(model_path, tuple(output_names))
        self._thread_state = threading.local()

    def run_inference(self, input_tensor: Tensor) -> list[Tensor]:
        """Return the tensors in the order of output_names. No tensor has a batch axis."""
        interpreter, input_index, output_indices = self._get_session()
        interpreter.set_tensor(input_index, input_tensor[None])
        interpreter.invoke()
        return [interpreter.get_tensor(index)[0] for index in output_indices]

    def _get_session(self) -> _Session:
        if not hasattr(self._thread_state, "session"):
            self._thread_state.session = _create_session(self._model_content)
        session: _Session = self._thread_state.session
        return session


def _create_session(model_content: bytes) -> _Session:
    interpreter: Any = Interpreter(  # type: ignore[no-untyped-call]
        model_content=model_content, num_threads=1
    )
    interpreter.allocate_tensors()
    return _Session(
        interpreter,
        input_index=interpreter.get_input_details()[0]["index"],
        output_indices=[output["index"] for output in interpreter.get_output_details()],
    )


@cache
def _load_pruned_model(model_path: Path, output_names: tuple[str, ...]) -> bytes:
    """Drop the operators that output_names do not need; the interpreter would run them all."""
    model: Any = flatbuffer_utils.read_model_from_bytearray(bytearray(model_path.read_bytes()))
    graph = model.subgraphs[0]
    output_indices = {graph.tensors[index].name.decode(): index for index in graph.outputs}
    graph.outputs = [output_indices[name] for name in output_names]

    required_tensors = set(graph.outputs)
    required_operators = []
    for operator in reversed(graph.operators):
        if required_tensors.intersection(operator.outputs):
            required_operators.append(operator)
            required_tensors.update(operator.inputs)
    graph.operators = required_operators[::-1]
    return bytes(flatbuffer_utils.convert_object_to_bytearray(model))
