"""Trains the note model for a set time on the examples from `npm run model:examples`."""

import argparse
import json
import time
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from network import Layout, NoteNetwork

IGNORED = 255
BATCH_STEPS = 3072
PEAK_LEARNING_RATE = 1.5e-3
WEIGHT_DECAY = 0.1
WARM_UP_SHARE = 0.02
COOL_DOWN_SHARE = 0.8
# Events matter most: a wrong velocity or touch is a smaller fault than a wrong note.
FIELD_WEIGHTS = torch.tensor([1.0, 0.3, 0.3])
REPORT_SECONDS = 240
VALIDATION_PARTS = 128


class Examples:
    """The examples of one length in bars, each [steps, features and fields]."""

    def __init__(self, folder: Path, bars: int, layout: Layout) -> None:
        index = json.loads((folder / "index.json").read_text())
        entries = [entry for entry in index if entry["bars"] == bars]
        self.groups = np.array([entry["group"] for entry in entries])
        self.weights = torch.tensor([entry["weight"] for entry in entries])
        self.columns = [len(layout["featureCodes"]), len(FIELD_WEIGHTS) * layout["lanes"]]
        contents = np.memmap(folder / f"{bars}.bin", mode="r")
        self.parts = contents.reshape(len(entries), -1, sum(self.columns))

    def take(self, indices: np.ndarray) -> list[Tensor]:
        """Features and targets, [steps, parts, ...]."""
        batch = torch.from_numpy(self.parts[indices]).transpose(0, 1)
        return [half.long().contiguous() for half in batch.split(self.columns, -1)]

    def draw(self) -> list[Tensor]:
        count = BATCH_STEPS // self.parts.shape[1]
        return self.take(self.weights.multinomial(count, replacement=True).numpy())


def hide_features(features: Tensor, layout: Layout) -> Tensor:
    shown = torch.ones(features.shape[1:], dtype=torch.bool)
    for dropout in layout["dropouts"]:
        shown[:, dropout["features"]] &= torch.rand(len(shown), 1) >= dropout["share"]
    return features * shown


def measure_losses(network: NoteNetwork, features: Tensor, targets: Tensor) -> Tensor:
    """The loss of events, velocities and touches, in nats a step."""
    fields = targets.split(network.lanes, -1)
    logits = network(features, fields[0].where(fields[0] != IGNORED, 0))
    losses = [
        nn.functional.cross_entropy(
            scores.flatten(0, 1), field.flatten(), ignore_index=IGNORED, reduction="sum"
        )
        for scores, field in zip(logits, fields, strict=True)
    ]
    return torch.stack(losses) / (targets[..., 0] != IGNORED).sum()


@torch.no_grad()
def validate(network: NoteNetwork, examples: Examples) -> str:
    network.eval()
    report = []
    for group in np.unique(examples.groups):
        members = np.random.default_rng(0).permutation(np.flatnonzero(examples.groups == group))
        losses = measure_losses(network, *examples.take(members[:VALIDATION_PARTS]))
        report.append(f"{group} {losses[0]:.3f}")
    network.train()
    return ", ".join(report)


def train(folder: Path, checkpoint: Path, minutes: float, start_from: Path | None) -> None:
    layout: Layout = json.loads((folder / "layout.json").read_text())
    lengths = [Examples(folder / "training", bars, layout) for bars in (1, 2, 4, 8)]
    length_weights = torch.stack([examples.weights.sum() for examples in lengths])
    validation = Examples(folder / "validation", 4, layout)
    network = NoteNetwork(layout)
    if start_from:
        network.load_state_dict(torch.load(start_from)["weights"])
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    print(f"{sum(weights.numel() for weights in network.parameters()):,} parameters", flush=True)

    started = reported = time.monotonic()
    progress, updates = 0.0, 0
    while progress < 1:
        rate = min(progress / WARM_UP_SHARE, 1, (1 - progress) / COOL_DOWN_SHARE)
        optimiser.param_groups[0]["lr"] = PEAK_LEARNING_RATE * rate
        features, targets = lengths[int(length_weights.multinomial(1))].draw()
        losses = measure_losses(network, hide_features(features, layout), targets)
        optimiser.zero_grad()
        torch.autograd.backward(losses @ FIELD_WEIGHTS)
        nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        optimiser.step()

        updates += 1
        progress = (time.monotonic() - started) / (60 * minutes)
        if progress >= 1 or time.monotonic() - reported > REPORT_SECONDS:
            reported = time.monotonic()
            torch.save({"layout": layout, "weights": network.state_dict()}, checkpoint)
            print(f"{progress:.0%}, {updates} updates: {validate(network, validation)}", flush=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("examples", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--minutes", type=float, default=60)
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--start-from", type=Path, help="a checkpoint to go on from")
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    train(arguments.examples, arguments.checkpoint, arguments.minutes, arguments.start_from)
