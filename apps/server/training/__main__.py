"""Trains both models and writes them to the server's package."""

import random
from concurrent.futures import ThreadPoolExecutor

import torch

from neerbhoomi.assistant.understanding.network import MODEL_DIRECTORY
from training.augmentation import build_examples
from training.batches import encode_examples
from training.corpus import DIRECTORY, read_conversations
from training.linear import train_linear_model
from training.network import train_network


def main() -> None:
    random.seed(0)
    torch.manual_seed(0)
    conversations = read_conversations()
    examples = build_examples(conversations, DIRECTORY.glob("wordings/*.txt"))
    labels, groups = encode_examples(examples, conversations)
    with ThreadPoolExecutor() as executor:
        linear_training = executor.submit(train_linear_model, groups, labels, MODEL_DIRECTORY)
        train_network(groups, labels, MODEL_DIRECTORY)
        linear_training.result()


if __name__ == "__main__":
    main()
