"""A loopback server that answers as Google's OAuth and Play Developer API references describe."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.certificates import encode_private_key, format_milliseconds

ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
ACCOUNT_EMAIL = "server@porchlight.example.com"
ACCESS_TOKEN = "loopback-access-token"
PAGE_SIZE = 2


def build_error(status_code, reason):
    return status_code, {"error": {"code": status_code, "message": reason, "errors": [{"reason": reason}]}}


class GooglePlayServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.service_account = {
            "type": "service_account",
            "client_email": ACCOUNT_EMAIL,
            "private_key": encode_private_key(ACCOUNT_KEY),
            "token_uri": f"{self.url}/token",
        }
        self.purchases = {}
        self.voided_purchases = []
        # Each is a (status, body) pair that replaces the endpoint's answer.
        self.token_failure = self.api_failure = None

    def add_purchase(self, token, *, purchase_state=0, product_id="family_setup_unlock"):
        self.purchases[token] = {
            "kind": "androidpublisher#productPurchase",
            "productId": product_id,
            "purchaseState": purchase_state,
            "purchaseTimeMillis": str(format_milliseconds(hours=-1)),
            "acknowledgementState": 0,
        }

    def void_purchase(self, token):
        self.voided_purchases.append({"purchaseToken": token, "voidedTimeMillis": str(format_milliseconds())})

    def issue_access_token(self, form):
        audience = self.service_account["token_uri"]
        claims = jwt.decode(
            form["assertion"], ACCOUNT_KEY.public_key(), ["RS256"], audience=audience, issuer=ACCOUNT_EMAIL
        )
        if form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return 400, {"error": "unsupported_grant_type"}
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return 400, {"error": "invalid_scope"}
        return 200, {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}

    def get_resource(self, url):
        match url.path.removeprefix("/androidpublisher/v3/applications/").split("/"):
            case ["app.porchlight.family", "purchases", "products", product_id, "tokens", token]:
                return self.get_purchase(product_id, token)
            case ["app.porchlight.family", "purchases", "voidedpurchases"]:
                return self.list_voided_purchases(int(dict(parse_qsl(url.query)).get("token", 0)))
        return build_error(404, "applicationNotFound")

    def get_purchase(self, product_id, token):
        if token not in self.purchases:
            return build_error(400, "invalid")
        if self.purchases[token]["productId"] != product_id:
            return build_error(400, "purchaseTokenDoesNotMatchProductId")
        return 200, self.purchases[token]

    def list_voided_purchases(self, start_index):
        end_index = start_index + PAGE_SIZE
        page = {"voidedPurchases": self.voided_purchases[start_index:end_index]} if self.voided_purchases else {}
        if end_index < len(self.voided_purchases):
            page["tokenPagination"] = {"nextPageToken": str(end_index)}
        return 200, page


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.send_json(*(self.server.token_failure or self.server.issue_access_token(form)))

    def do_GET(self):
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_json(*build_error(401, "authError"))
        else:
            self.send_json(*(self.server.api_failure or self.server.get_resource(urlsplit(self.path))))

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
