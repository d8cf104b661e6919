"""A bidirectional LSTM over sums of feature embeddings, trained from random weights."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from neerbhoomi.assistant.understanding.network import Labels, Reading

EMBEDDING_SIZE = 96
STATE_SIZE = 112
CONTEXT_SIZE = 32
HIDDEN_SIZE = 384
WORD_HIDDEN_SIZE = 96
DROPOUT = 0.15
FEATURE_DROPOUT = 0.15
# A word without its spelling stands for a name that only the knowledge base has, and one without
# its name features for a name that is misspelt or unknown.
SPELLING_DROPOUT = 0.08
NAME_DROPOUT = 0.15
SUM_WEIGHT = 2
RARE_LABEL_LOGIT = -6
REQUEST_OUTPUTS = ("kinds", "subjects", "causes", "languages", "flags", "symptoms")
# Each of these chooses one label. Every other output is a yes or no for each label or word.
EXCLUSIVE_OUTPUTS = ("kinds", "subjects", "causes", "languages", "tags")


class RequestModel(nn.Module):
    def __init__(self, labels: Labels) -> None:
        super().__init__()
        self.embedding = nn.Embedding(len(labels.features), EMBEDDING_SIZE)
        nn.init.normal_(self.embedding.weight, std=0.003)
        self.context = nn.Embedding(len(labels.kinds) + 1, CONTEXT_SIZE)
        nn.init.normal_(self.context.weight, std=0.1)
        # Most kinds of one area are followed by the same requests.
        areas = [None, *(kind.area for kind in labels.kinds)]
        self.area_indices = torch.tensor(list(map(areas.index, areas)))
        self.area_context = nn.Embedding(len(areas), CONTEXT_SIZE)
        nn.init.normal_(self.area_context.weight, std=0.5)
        self.lstm = nn.LSTM(EMBEDDING_SIZE, STATE_SIZE, batch_first=True, bidirectional=True)
        word_size = EMBEDDING_SIZE + 2 * STATE_SIZE
        self.attention = nn.Linear(word_size, 1)
        self.hidden = nn.Linear(2 * word_size + CONTEXT_SIZE, HIDDEN_SIZE)
        self.dropout = nn.Dropout(DROPOUT)
        self.request_heads = nn.ModuleDict(
            {
                name: nn.Linear(HIDDEN_SIZE + EMBEDDING_SIZE, len(getattr(labels, name)))
                for name in REQUEST_OUTPUTS
            }
        )
        for name in ("flags", "symptoms"):
            nn.init.constant_(self.request_heads[name].bias, RARE_LABEL_LOGIT)
        self.word_hidden = nn.Linear(word_size + EMBEDDING_SIZE, WORD_HIDDEN_SIZE)
        self.request_summary = nn.Linear(HIDDEN_SIZE + EMBEDDING_SIZE, WORD_HIDDEN_SIZE)
        self.tags = nn.Linear(WORD_HIDDEN_SIZE, len(labels.tags))
        self.starts = nn.Linear(WORD_HIDDEN_SIZE, 2)
        self.turn_ends = nn.Linear(STATE_SIZE, 1)

    def embed_words(self, indices: Tensor, word_dropout: float) -> Tensor:
        weights = (indices > 0).float()
        if self.training:
            weights *= torch.rand(weights.shape) > FEATURE_DROPOUT
            weights *= torch.rand(*weights.shape[:2], 1) > word_dropout
        weights = weights / weights.sum(-1, keepdim=True).clamp(min=1).sqrt()
        if not self.training:
            return (self.embedding(indices) * weights.unsqueeze(-1)).sum(-2)
        # The same sum several times faster, by an operator that ONNX lacks.
        is_used = weights > 0
        counts = is_used.sum(-1).flatten()
        vectors = functional.embedding_bag(
            indices[is_used],
            self.embedding.weight,
            counts.cumsum(0) - counts,
            mode="sum",
            per_sample_weights=weights[is_used],
        )
        return vectors.view(*indices.shape[:2], -1)

    def forward(self, spellings: Tensor, names: Tensor, previous_kind: Tensor) -> dict[str, Tensor]:
        """Return the logits of each field of Reading."""
        vectors = self.embed_words(spellings, SPELLING_DROPOUT)
        name_vectors = self.embed_words(names, NAME_DROPOUT)
        vectors = self.dropout(vectors + name_vectors)
        states, _ = self.lstm(vectors)
        words = torch.cat([vectors, states], -1)
        attended = (self.attention(words).softmax(1) * words).sum(1)
        pooled = self.dropout(torch.cat([attended, words.max(1).values], -1))
        context = self.context(previous_kind) + self.area_context(self.area_indices[previous_kind])
        hidden = self.hidden(torch.cat([pooled, context], -1))
        # The plain sum lets a single telling word decide, as in a linear classifier.
        total = vectors.sum(1) / torch.ones_like(vectors).sum(1).sqrt()
        hidden = torch.cat([self.dropout(functional.relu(hidden)), SUM_WEIGHT * total], -1)
        words = self.word_hidden(torch.cat([words, name_vectors], -1))
        words = functional.relu(words + self.request_summary(hidden).unsqueeze(1))
        starts = self.starts(words)
        return {
            **{name: head(hidden) for name, head in self.request_heads.items()},
            "tags": self.tags(words),
            "span_starts": starts[..., 0],
            "request_starts": starts[..., 1],
            "turn_ends": self.turn_ends(states[..., :STATE_SIZE])[..., 0],
        }


class ReadingModel(nn.Module):
    """Gives the probabilities of a RequestModel, in the order of Reading's fields."""

    def __init__(self, model: RequestModel) -> None:
        super().__init__()
        self.model = model

    def forward(self, *inputs: Tensor) -> tuple[Tensor, ...]:
        logits = self.model(*inputs)
        return tuple(
            logits[name].softmax(-1) if name in EXCLUSIVE_OUTPUTS else logits[name].sigmoid()
            for name in Reading._fields
        )
