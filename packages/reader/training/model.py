"""The cell classifier: a residual CNN of about 19 million multiply-adds a cell."""

import torch
from torch import nn

from labels import HEAD_SIZES


def create_convolution(input_count: int, output_count: int, kernel_size: int = 3, stride: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel_size, stride, kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            create_convolution(channel_count, channel_count),
            nn.Conv2d(channel_count, channel_count, 3, padding=1, bias=False),
            nn.BatchNorm2d(channel_count),
        )

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        return torch.relu(features + self.layers(features))


class CellClassifier(nn.Module):
    """Maps grey pixels from 0 to 1, shaped (batch, 1, 48, 48), to the concatenated logits of every head."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            create_convolution(1, 24, kernel_size=5, stride=2),
            create_convolution(24, 48, stride=2),
            ResidualBlock(48),
            create_convolution(48, 96, stride=2),
            ResidualBlock(96),
            create_convolution(96, 128, stride=2),
            ResidualBlock(128),
            nn.Flatten(),
            nn.Linear(128 * 3 * 3, 224, bias=False),
            nn.BatchNorm1d(224),
            nn.ReLU(inplace=True),
            nn.Linear(224, sum(HEAD_SIZES.values())),
        )

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        # Contrast comes from the cell's interior, so that dark grid lines do not suppress faint pencil.
        interior = pixels[:, :, 11:37, 11:37]
        mean = interior.mean((2, 3), keepdim=True)
        deviation = (interior - mean).square().mean((2, 3), keepdim=True).sqrt()
        return self.layers(((pixels - mean) / (deviation + 0.012)).clamp(-5, 5))
