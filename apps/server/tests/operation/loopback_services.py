"""Open-Meteo, Expo push, Coqui and a language model, as one loopback server."""

import threading
from datetime import date, timedelta

from flask import Flask, request
from werkzeug.serving import make_server

from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.espeak import EspeakSynthesizer
from neerbhoomi.providers.speech.pcm import encode_wav

WEATHER_REPLY = {
    "daily": {
        "time": [str(date(2027, 1, 1) + timedelta(days=offset)) for offset in range(7)],
        "precipitation_sum": [0] * 7,
        "et0_fao_evapotranspiration": [2] * 7,
    }
}


def build_completion(content):
    return {"choices": [{"message": {"content": content}, "finish_reason": "stop"}]}


class LoopbackServices:
    def __init__(self):
        speech = EspeakSynthesizer().synthesize_speech("आज खेत में पानी दें", Language.HINDI)
        self.replies = {
            "forecast": WEATHER_REPLY,
            "archive": WEATHER_REPLY,
            "push/send": {"data": [{"status": "ok", "id": "ticket"}]},
            "push/getReceipts": {"data": {}},
            "api/tts": encode_wav(speech),
            "v1/chat/completions": build_completion('{"crop": "wheat"}'),
        }
        self.bodies = {}
        app = Flask(__name__)
        app.route("/<path:path>", methods=["GET", "POST"])(self.answer_request)
        self.http_server = make_server("127.0.0.1", 0, app, threaded=True)
        self.url = f"http://127.0.0.1:{self.http_server.port}"
        threading.Thread(target=self.http_server.serve_forever, args=[0.01], daemon=True).start()

    def answer_request(self, path):
        self.bodies[path] = request.get_json(silent=True)
        return self.replies[path]
