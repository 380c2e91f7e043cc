"""Train the cell classifier on files from generate_cells.py and save its weights."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch.nn import functional

from labels import HEAD_SIZES, IGNORED_TARGET
from model import CellClassifier

BATCH_SIZE = 128
WARMUP_FRACTION = 0.02
VALIDATION_CELL_COUNT = 4096
CHECKPOINT_INTERVAL = 1000


def load_cells(paths: list[Path]) -> tuple[torch.Tensor, torch.Tensor]:
    files = [np.load(path) for path in paths]
    images = torch.from_numpy(np.concatenate([file["images"] for file in files]))
    targets = torch.from_numpy(np.concatenate([file["targets"] for file in files]))
    return images[:, None], targets.long()


def augment_images(images: torch.Tensor) -> torch.Tensor:
    """Apply a random affine and elastic warp and a gamma change, so that no epoch repeats a cell."""
    image_count, _, size, _ = images.shape
    transforms = torch.eye(2, 3) + 0.035 * torch.randn(image_count, 2, 3)
    coarse_grid = functional.affine_grid(transforms, [image_count, 1, 6, 6], align_corners=True).permute(0, 3, 1, 2)
    coarse_grid = coarse_grid + 0.018 * torch.randn_like(coarse_grid)
    grid = functional.interpolate(coarse_grid.contiguous(), size, mode="bilinear", align_corners=True)
    warped = functional.grid_sample(images, grid.permute(0, 2, 3, 1), padding_mode="border", align_corners=True)
    return torch.lerp(warped, warped.square(), torch.rand(image_count, 1, 1, 1) - 0.5)


def compute_loss(logits: torch.Tensor, targets: torch.Tensor) -> torch.Tensor:
    losses = [
        functional.cross_entropy(head, targets[:, index], ignore_index=IGNORED_TARGET, reduction="sum")
        for index, head in enumerate(logits.split(list(HEAD_SIZES.values()), dim=1))
    ]
    return torch.stack(losses).sum() / len(targets)


@torch.no_grad()
def measure_accuracy(model: CellClassifier, images: torch.Tensor, targets: torch.Tensor) -> dict[str, float]:
    model.eval()
    heads = torch.cat([model(batch / 255) for batch in images.split(BATCH_SIZE)]).split(list(HEAD_SIZES.values()), 1)
    model.train()
    return {
        name: round((head.argmax(1) == expected)[expected != IGNORED_TARGET].float().mean().item(), 4)
        for name, head, expected in zip(HEAD_SIZES, heads, targets.T, strict=True)
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--cells", type=Path, nargs="+", required=True)
    parser.add_argument("--initial-weights", type=Path, help="weights to fine-tune")
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, default=3e-3)
    parser.add_argument("--thread-count", type=int, default=1)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.seed)
    torch.set_num_threads(arguments.thread_count)
    torch.set_flush_denormal(True)
    images, targets = load_cells(arguments.cells)
    model = CellClassifier().to(memory_format=torch.channels_last)
    if arguments.initial_weights:
        model.load_state_dict(torch.load(arguments.initial_weights))
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.05, fused=True)

    for step in range(1, arguments.step_count + 1):
        progress = step / arguments.step_count
        optimizer.param_groups[0]["lr"] = arguments.learning_rate * min(progress / WARMUP_FRACTION, 1 - progress)
        indexes = torch.randint(VALIDATION_CELL_COUNT, len(targets), (BATCH_SIZE,))
        loss = compute_loss(model(augment_images(images[indexes] / 255)), targets[indexes])
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        if step % CHECKPOINT_INTERVAL == 0 or step == arguments.step_count:
            accuracy = measure_accuracy(model, images[:VALIDATION_CELL_COUNT], targets[:VALIDATION_CELL_COUNT])
            print(f"step {step}: loss {loss.item():.3f}, validation accuracy {accuracy}", flush=True)
            torch.save(model.state_dict(), arguments.output)


if __name__ == "__main__":
    main()
