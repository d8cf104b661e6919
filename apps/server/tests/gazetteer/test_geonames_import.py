import io
import zipfile

import pytest
from sqlalchemy import select

from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.regions import VOTER_COUNT
from neerbhoomi.infrastructure.database import db

CELLS = ["1", "Hiware Bāzār", "", "", "19.0686", "74.6011", "P", "PPL", "IN", *[""] * 10]
ROW = "\t".join(CELLS).encode()
EXPECTED = [("Hiware Bazar", "Ahmednagar", 19.0686)]


def build_archive():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("readme.txt", "The columns are:")
        archive.writestr("IN.txt", ROW)
    return content.getvalue()


def list_places():
    return db.session.execute(select(PlaceName.name, PlaceName.district, PlaceName.lat)).all()


@pytest.fixture
def import_file(app, tmp_path, monkeypatch):
    bundle = [Place("Parner", "Ahmednagar", "Maharashtra", 19.0, 74.44)] * VOTER_COUNT
    monkeypatch.setattr("neerbhoomi.cli.gazetteer.read_bundled_places", lambda: bundle)

    def run_import(content):
        (tmp_path / "IN").write_bytes(content)
        return app.test_cli_runner().invoke(args=["gazetteer", "import", str(tmp_path / "IN")])

    return run_import


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xef\xbb\xbf" + ROW + b"\r\n\r\n", id="saved on Windows"),
        pytest.param("\t".join(f'"{cell}"' for cell in CELLS).encode(), id="fully quoted"),
        pytest.param(ROW.replace(b"\t\t\t19", b'\t\t"Hivre\t19'), id="lone quote"),
        pytest.param(build_archive(), id="archive"),
    ],
)
def test_village_is_added_with_its_district(import_file, content):
    import_file(content)

    assert list_places() == EXPECTED


UNUSABLE_FILES = {
    "no line has the feature class P": b"",
    "line 1 has 12 tab-separated columns": b"\t".join([b"IN"] * 12),
    "line 2 has an invalid position": ROW + b"\n" + ROW.replace(b"19.0686", b"19,0686"),
    "line 1 has no name": ROW.replace("Hiware Bāzār".encode(), b"\0"),
    "nor a complete ZIP archive": build_archive()[:-30],
    "the bundle has all its places": ROW.replace("Hiware Bāzār".encode(), b"Parner"),
}


@pytest.mark.parametrize("cause", UNUSABLE_FILES)
def test_unusable_file_fails_with_its_cause(import_file, cause):
    result = import_file(UNUSABLE_FILES[cause])

    assert (result.exit_code, cause in result.output) == (1, True)


@pytest.mark.parametrize("cause", UNUSABLE_FILES)
def test_unusable_file_keeps_the_previous_import(import_file, cause):
    import_file(ROW)

    import_file(UNUSABLE_FILES[cause])

    assert list_places() == EXPECTED
