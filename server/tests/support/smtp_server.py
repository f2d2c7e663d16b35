import socketserver
import ssl
import threading
from contextlib import contextmanager, suppress
from email import message_from_bytes


class SmtpHandler(socketserver.BaseRequestHandler):
    """The subset of SMTP that smtplib uses to send one message."""

    def handle(self):
        self.reader = self.request.makefile("rb")
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline():
                self.handle_command(line.decode().strip())
        self.reader.close()
        self.request.close()

    def handle_command(self, line):
        command = line.split()[0].upper()
        if command == "EHLO":
            starttls_line = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
            self.send_reply(f"250-localhost\r\n{starttls_line}250 AUTH PLAIN")
        elif command == "STARTTLS":
            self.send_reply("220 ready")
            self.start_tls()
        elif command == "AUTH":
            self.server.auth_commands.append(line)
            self.send_reply("235 accepted")
        elif command == "RCPT" and self.server.refuses_recipients:
            self.send_reply(f"550 {line} refused")
        elif command == "DATA":
            self.send_reply("354 continue")
            content = b"".join(iter(self.reader.readline, b".\r\n"))
            self.server.messages.append(message_from_bytes(content))
            self.send_reply("250 queued")
        else:
            self.send_reply("221 closing" if command == "QUIT" else "250 accepted")

    def start_tls(self):
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())


@contextmanager
def run_smtp_server(security, certificate_path=None):
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.port = server.server_address[1]
        server.security = security
        server.messages = []
        server.auth_commands = []
        server.refuses_recipients = False
        if certificate_path:
            server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
            server.tls_context.load_cert_chain(certificate_path)
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield server
        finally:
            server.shutdown()
