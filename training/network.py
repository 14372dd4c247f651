"""The note model: a recurrent network that writes one frame, a sixteenth of a part, at a time."""

from collections.abc import Callable
from typing import TypedDict

import torch
from torch import Tensor, nn

INPUT_WIDTH = 256
STATE_WIDTH = 320
HEAD_WIDTH = 192
DROPOUT = 0.1


class Pointer(TypedDict):
    feature: int
    choices: list[int]


class Dropout(TypedDict):
    features: list[int]
    share: float


class Layout(TypedDict):
    """The sizes of the app's encoding, as layout.ts writes them."""

    featureCodes: list[int]
    lanes: int
    events: int
    velocities: int
    touches: int
    pointers: list[Pointer]
    dropouts: list[Dropout]


def starts(sizes: list[int]) -> Tensor:
    """Where each of several tables starts when they are laid end to end."""
    return torch.tensor([0, *sizes[:-1]]).cumsum(0)


class NoteNetwork(nn.Module):
    """Scores a frame's lanes in turn, each knowing those before, then velocities and touches."""

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.lanes, self.events = layout["lanes"], layout["events"]
        self.widths = [
            self.lanes * n for n in (self.events, layout["velocities"], layout["touches"])
        ]
        pointers = layout["pointers"]
        self.feature_starts = starts(layout["featureCodes"])
        self.pointer_features = torch.tensor([pointer["feature"] for pointer in pointers])
        self.pointer_starts = starts([len(pointer["choices"]) for pointer in pointers])
        self.pointer_choices = torch.tensor([to for each in pointers for to in each["choices"]])

        self.embed_features = nn.EmbeddingBag(sum(layout["featureCodes"]), INPUT_WIDTH, mode="sum")
        self.normalise = nn.LayerNorm(INPUT_WIDTH)
        self.combine = nn.Sequential(
            nn.Linear(INPUT_WIDTH, INPUT_WIDTH), nn.ReLU(), nn.Linear(INPUT_WIDTH, INPUT_WIDTH)
        )
        self.recur = nn.GRU(INPUT_WIDTH, STATE_WIDTH)
        self.plan = nn.Sequential(
            nn.Linear(INPUT_WIDTH + STATE_WIDTH, STATE_WIDTH), nn.ReLU(), nn.Dropout(DROPOUT)
        )
        self.to_head = nn.Linear(STATE_WIDTH, HEAD_WIDTH)
        self.to_pointers = nn.Linear(STATE_WIDTH, len(pointers))
        self.embed_events = nn.Embedding(self.lanes * self.events, HEAD_WIDTH)
        self.to_events = nn.ModuleList(
            nn.Linear(HEAD_WIDTH, self.events) for _ in range(self.lanes)
        )
        self.to_expression = nn.Linear(HEAD_WIDTH, sum(self.widths[1:]))
        nn.init.normal_(self.embed_features.weight, std=0.05)
        nn.init.normal_(self.embed_events.weight, std=0.3)

    def listen(
        self, features: Tensor, embedded: Tensor, state: Tensor | None
    ) -> tuple[Tensor, Tensor, Tensor]:
        """From [steps, parts, ...]: each frame's head, its pointers' scores and the last state."""
        heard = self.normalise(embedded)
        heard = heard + self.combine(heard)
        remembered, next_state = self.recur(heard, state)
        plan = self.plan(torch.cat([heard, remembered], -1)).flatten(0, 1)
        codes = features.flatten(0, 1)[:, self.pointer_features]
        # The extra column takes the pointers that point at nothing.
        pointed = plan.new_zeros(plan.shape[0], sum(self.widths) + 1).scatter_add(
            1, self.pointer_choices[codes + self.pointer_starts], self.to_pointers(plan)
        )
        return self.to_head(plan), pointed[:, :-1], next_state

    def score(
        self, head: Tensor, pointed: Tensor, choose_event: Callable[[int, Tensor], Tensor]
    ) -> list[Tensor]:
        """The logits of events, velocities and touches, each [frames, lanes, values]."""
        *lane_pointers, expression_pointers = pointed.split(
            [self.events] * self.lanes + [sum(self.widths[1:])], 1
        )
        events = []
        for lane, to_event in enumerate(self.to_events):
            events.append(to_event(head.relu()) + lane_pointers[lane])
            head = head + self.embed_events(choose_event(lane, events[lane]) + lane * self.events)
        expression = self.to_expression(head.relu()) + expression_pointers
        velocities, touches = (
            logits.reshape(-1, self.lanes, width // self.lanes)
            for logits, width in zip(
                expression.split(self.widths[1:], 1), self.widths[1:], strict=True
            )
        )
        return [torch.stack(events, 1), velocities, touches]

    def forward(self, features: Tensor, events: Tensor) -> list[Tensor]:
        """Scores whole parts, [steps, parts, ...], whose events are known."""
        embedded = self.embed_features((features + self.feature_starts).flatten(0, 1))
        head, pointed, _ = self.listen(features, embedded.view(*features.shape[:2], -1), None)
        known = events.flatten(0, 1)
        return self.score(head, pointed, lambda lane, _: known[:, lane])
