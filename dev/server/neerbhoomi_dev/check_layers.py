"""Checks that the server's imports point down, and that only its upper layers commit."""

import ast
import sys
from collections.abc import Iterator
from pathlib import Path

import neerbhoomi

# From the top down.
LAYERS = (
    "worker",
    "wsgi",
    "app",
    "pages",
    "api cli",
    "calls",
    "tasks",
    "runtime",
    "assistant alerts",
    "advice",
    "weather satellite sensors field_checks field_operations irrigation_events "
    "conversations prices",
    "water_sources",
    "fields",
    "accounts gazetteer updates",
    "providers",
    "infrastructure",
    # Pure functions and data, without a database or a clock.
    "knowledge_base",
    "agronomy localization",
)
DEPTH_BY_PACKAGE = {name: depth for depth, names in enumerate(LAYERS) for name in names.split()}
# Below this depth, only infrastructure knows of HTTP or Celery.
MAX_FRAMEWORK_DEPTH = DEPTH_BY_PACKAGE["runtime"]
COMMITTING_PACKAGES = ("api", "calls", "cli", "infrastructure", "pages", "tasks")
FRAMEWORK_NAMES = ("celery", "flask", "flask_socketio", "werkzeug")


def list_imports(source: str) -> Iterator[tuple[int, str]]:
    """Yield the line number and the dotted name of each import, also inside functions."""
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.Import):
            yield from ((node.lineno, alias.name) for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            module = "." * node.level + (node.module or "")
            yield from ((node.lineno, f"{module}.{alias.name}") for alias in node.names)


def list_transaction_ends(source: str) -> Iterator[tuple[int, str]]:
    """Yield the line number and the method's name of each commit and rollback."""
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.Attribute) and node.attr in ("commit", "rollback"):
            yield node.lineno, node.attr


def is_import_allowed(package: str, imported_name: str) -> bool:
    depth = DEPTH_BY_PACKAGE[package]
    match imported_name.split("."):
        case ["neerbhoomi", imported_package, *_]:
            return imported_package == package or DEPTH_BY_PACKAGE.get(imported_package, 0) > depth
        # A relative import starts with an empty name, and would hide its layer.
        case ["" | "neerbhoomi_dev" | "tests" | "benchmarks" | "evaluation", *_]:
            return False
        case [library, *_] if library in FRAMEWORK_NAMES:
            return depth <= MAX_FRAMEWORK_DEPTH or package == "infrastructure"
    return True


def list_violations(root: Path) -> Iterator[str]:
    for path in sorted(set(root.rglob("*.py")) - {root / "__init__.py"}):
        relative_path = path.relative_to(root)
        package = relative_path.parts[0].removesuffix(".py")
        if package not in DEPTH_BY_PACKAGE:
            yield f"{relative_path}: {package} is missing from check_layers.LAYERS"
            continue
        source = path.read_text(encoding="utf-8")
        for line_number, name in list_imports(source):
            if not is_import_allowed(package, name):
                yield f"{relative_path}:{line_number}: {package} must not import {name}"
        if package not in COMMITTING_PACKAGES:
            for line_number, name in list_transaction_ends(source):
                yield f"{relative_path}:{line_number}: {package} must not call {name}"


if __name__ == "__main__":
    sys.exit("\n".join(list_violations(Path(neerbhoomi.__file__).parent)) or 0)
