import pytest

from neerbhoomi_dev.check_layers import list_violations


@pytest.mark.parametrize(
    ("source", "expected_count"),
    [
        ("from neerbhoomi.fields.models import Field", 0),
        ("from neerbhoomi.advice import plan", 1),
        ("from neerbhoomi import satellite", 1),
        ("from ..advice import plan", 1),
        ("def load():\n    import neerbhoomi_dev", 1),
        ("import flask", 1),
    ],
)
def test_package_imports_only_from_lower_layers(tmp_path, source, expected_count):
    (tmp_path / "weather.py").write_text(source)

    assert len(list(list_violations(tmp_path))) == expected_count


def test_package_without_layer_is_reported(tmp_path):
    (tmp_path / "billing.py").touch()

    assert "billing is missing" in next(list_violations(tmp_path))


@pytest.mark.parametrize(("package", "expected_count"), [("satellite", 1), ("tasks", 0)])
def test_only_upper_layers_commit(tmp_path, package, expected_count):
    (tmp_path / f"{package}.py").write_text("db.session.commit()")

    assert len(list(list_violations(tmp_path))) == expected_count
