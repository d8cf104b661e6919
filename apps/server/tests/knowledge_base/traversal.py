from collections.abc import Mapping

from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import KnowledgeModel

KNOWLEDGE_BASE = load_knowledge_base()
TABLES = vars(KNOWLEDGE_BASE)


def find_instances(value, instance_type):
    """Yield every instance of instance_type that is nested in value."""
    if isinstance(value, instance_type):
        yield value
    if isinstance(value, KnowledgeModel | Mapping):
        value = tuple(dict(value).values())
    if isinstance(value, tuple):
        for child in value:
            yield from find_instances(child, instance_type)


def omit_table(table_name):
    return {name: table for name, table in TABLES.items() if name != table_name}
