"""Exports a checkpoint as the bundle: an ONNX graph that writes one frame of several parts."""

import argparse
import json
from hashlib import sha256
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from network import STATE_WIDTH, NoteNetwork

OPSET = 17
# Choices under this share of the likeliest one's chance are never drawn.
LEAST_RELATIVE_CHANCE = 0.02


def draw(logits: Tensor, bias: Tensor, temperature: Tensor, chance: Tensor) -> Tensor:
    """The value on which `chance`, from 0 up to 1, falls. The app supplies all randomness."""
    scores = logits / temperature + bias
    weights = (scores - scores.amax(-1, keepdim=True)).exp()
    running = (weights * (weights >= LEAST_RELATIVE_CHANCE)).cumsum(-1)
    whole = running[..., -1:]
    return ((running <= chance.unsqueeze(-1) * whole) & (running < whole)).sum(-1)


class FrameWriter(nn.Module):
    """A lane depends on those drawn before it. Drawing in the graph keeps a frame to one run."""

    def __init__(self, network: NoteNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(
        self, features: Tensor, state: Tensor, bias: Tensor, temperatures: Tensor, chances: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        network = self.network
        codes = features.long().unsqueeze(0)
        embedded = network.embed_features.weight[codes + network.feature_starts].sum(2)
        # A state of one zero stands for the start, so the app need not know the width.
        wide_state = state.expand(1, features.shape[0], STATE_WIDTH)
        head, pointed, next_state = network.listen(codes, embedded, wide_state)
        biases = [
            field.reshape(-1, network.lanes, width // network.lanes)
            for field, width in zip(bias.split(network.widths, 1), network.widths, strict=True)
        ]
        field_chances = chances.split(network.lanes, 1)
        drawn: list[Tensor] = []

        def draw_event(lane: int, logits: Tensor) -> Tensor:
            drawn.append(
                draw(logits, biases[0][:, lane], temperatures[0], field_chances[0][:, lane])
            )
            return drawn[lane]

        logits = network.score(head, pointed, draw_event)
        events = torch.stack(drawn, 1)
        expression = [draw(logits[n], biases[n], temperatures[n], field_chances[n]) for n in (1, 2)]
        loss = -logits[0].log_softmax(-1).gather(2, events.unsqueeze(2)).sum((1, 2))
        return torch.cat([events, *expression], 1).int(), loss, next_state


def export(checkpoint: Path, bundle: Path) -> None:
    saved = torch.load(checkpoint)
    network = NoteNetwork(saved["layout"])
    network.load_state_dict(saved["weights"])
    parts, kinds = 2, len(network.widths)
    inputs = {
        "features": torch.zeros(parts, len(network.feature_starts), dtype=torch.int32),
        "state": torch.zeros(1, parts, STATE_WIDTH),
        "bias": torch.zeros(parts, sum(network.widths)),
        "temperatures": torch.ones(kinds),
        "chances": torch.zeros(parts, kinds * network.lanes),
    }
    by_part = {name: {0: "parts"} for name in ("features", "bias", "chances", "frames", "losses")}
    torch.onnx.export(
        FrameWriter(network).eval(),
        tuple(inputs.values()),
        bundle,
        input_names=list(inputs),
        output_names=["frames", "losses", "nextState"],
        dynamic_axes={**by_part, "state": {1: "states", 2: "width"}, "nextState": {1: "parts"}},
        opset_version=OPSET,
        dynamo=False,
    )
    # A test looks for this, to catch an encoding that has changed since training.
    layout = json.dumps(saved["layout"], separators=(",", ":"))
    graph = onnx.load(bundle)
    onnx.helper.set_model_props(graph, {"layout": sha256(layout.encode()).hexdigest()})
    onnx.save(graph, bundle)
    contents = bundle.read_bytes()
    print(f"sizeBytes: {len(contents):_}, checksum: '{sha256(contents).hexdigest()}'")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("bundle", type=Path)
    arguments = parser.parse_args()
    export(arguments.checkpoint, arguments.bundle)
