"""Export weights from train_model.py as the ONNX model that the reader loads."""

import argparse
from pathlib import Path

import onnx
import torch

from labels import INPUT_SIZE
from model import CellClassifier


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--weights", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    model = CellClassifier().eval()
    model.load_state_dict(torch.load(arguments.weights))
    exported = torch.onnx.export(
        model,
        (torch.zeros(2, 1, INPUT_SIZE, INPUT_SIZE),),
        input_names=["pixels"],
        output_names=["logits"],
        dynamic_shapes=({0: torch.export.Dim("batch")},),
        verbose=False,
    ).model_proto
    for node in exported.graph.node:
        node.ClearField("metadata_props")  # Holds stack traces with local file paths.
    onnx.save(exported, arguments.output)


if __name__ == "__main__":
    main()
