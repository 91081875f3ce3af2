from dev.export_openapi import OPENAPI_PATH, generate_openapi_json


def test_committed_openapi_file_matches_routes():
    committed_json = OPENAPI_PATH.read_text(encoding="utf-8")

    assert committed_json == generate_openapi_json(), "Run `npm run generate:api`"
