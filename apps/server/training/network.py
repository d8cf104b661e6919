"""Trains the network."""

import random
from collections.abc import Sequence
from pathlib import Path

import onnx
import torch
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor
from torch.nn import functional

from neerbhoomi.assistant.understanding.network import (
    INPUT_NAMES,
    METADATA_KEY,
    NETWORK_FILE_NAME,
    Labels,
    Reading,
)
from training.batches import Arrays
from training.model import EXCLUSIVE_OUTPUTS, ReadingModel, RequestModel

EPOCH_COUNT = 3
BATCH_SIZE = 128
LEARNING_RATE = 0.003
EMBEDDING_LEARNING_RATE = 0.012
# Without this, Adam gives a feature that occurs once a large step, and the corpus is memorized.
EMBEDDING_EPSILON = 3e-5
WEIGHT_DECAY = 0.03
# A farmer changes the subject more often than the corpus does, so this fraction of the opening
# requests is given a previous request of a random kind.
SUBJECT_CHANGE_FRACTION = 0.4
# Outputs for each word add up over a sentence, and would otherwise outweigh the rest.
LOSS_WEIGHTS = {"span_starts": 0.2, "turn_ends": 0.1, "languages": 0.3}
# These labels are so rare that the network would otherwise miss most of them.
POSITIVE_WEIGHTS = {"flags": 5.0, "symptoms": 3.0, "request_starts": 1.5}

type Batch = dict[str, Tensor]


def draw_batches(groups: Sequence[Arrays], labels: Labels) -> list[Batch]:
    batches = []
    for group in groups:
        for rows in torch.randperm(len(group["kinds"])).split(BATCH_SIZE):
            batch = {name: torch.from_numpy(array)[rows] for name, array in group.items()}
            previous = batch["previous_kind"]
            is_changed = (previous == 0) & (torch.rand(len(rows)) < SUBJECT_CHANGE_FRACTION)
            others = torch.randint_like(previous, 1, len(labels.kinds) + 1)
            batches.append(batch | {"previous_kind": torch.where(is_changed, others, previous)})
    random.shuffle(batches)
    return batches


def compute_loss(model: RequestModel, batch: Batch) -> Tensor:
    total = torch.zeros(())
    for name, logits in model(*(batch[name].long() for name in INPUT_NAMES)).items():
        if name in EXCLUSIVE_OUTPUTS:
            expected = batch[name].flatten().long()
            loss = functional.cross_entropy(logits.flatten(0, -2), expected, reduction="sum")
        else:
            weight = torch.tensor(POSITIVE_WEIGHTS.get(name, 1.0))
            loss = functional.binary_cross_entropy_with_logits(
                logits, batch[name].float(), reduction="sum", pos_weight=weight
            )
        total = total + LOSS_WEIGHTS.get(name, 1) * loss
    return total / BATCH_SIZE


def train_model(groups: Sequence[Arrays], labels: Labels) -> RequestModel:
    model = RequestModel(labels)
    embedding, *others = model.parameters()
    optimizer = torch.optim.AdamW(
        [{"params": [embedding], "eps": EMBEDDING_EPSILON}, {"params": others}],
        weight_decay=WEIGHT_DECAY,
        fused=True,
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        [EMBEDDING_LEARNING_RATE, LEARNING_RATE],
        epochs=EPOCH_COUNT,
        steps_per_epoch=len(draw_batches(groups, labels)),
        pct_start=0.1,
    )
    for epoch in range(EPOCH_COUNT):
        losses = []
        for batch in draw_batches(groups, labels):
            loss = compute_loss(model, batch)
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            schedule.step()
            losses.append(loss.item())
        print(f"Epoch {epoch + 1} of {EPOCH_COUNT}: loss {sum(losses) / len(losses):.3f}")
    return model


def export_model(model: RequestModel, labels: Labels, sample: Arrays, path: Path) -> None:
    torch.onnx.export(
        ReadingModel(model).eval(),
        tuple(torch.from_numpy(sample[name][:1]).long() for name in INPUT_NAMES),
        path,
        input_names=list(INPUT_NAMES),
        output_names=list(Reading._fields),
        dynamic_axes={"spellings": {1: "word"}, "names": {1: "word"}},
        dynamo=False,
    )
    # The embeddings are most of the file, and lose nothing at 8 bits.
    quantize_dynamic(path, path, op_types_to_quantize=["Gather"])
    exported = onnx.load(path)
    onnx.helper.set_model_props(exported, {METADATA_KEY: labels.model_dump_json()})
    onnx.save(exported, path)


def train_network(groups: Sequence[Arrays], labels: Labels, directory: Path) -> None:
    export_model(train_model(groups, labels), labels, groups[0], directory / NETWORK_FILE_NAME)
