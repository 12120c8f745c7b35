"""Shows a page in WebKitGTK, as an iOS web view would. Each line of input is a message to the page,
and each message from the page is a line of output. The first input line is {html, baseUrl, script}.
"""
import json
import sys
import threading

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

setup = json.loads(sys.stdin.readline())

content = WebKit2.UserContentManager()
content.register_script_message_handler("app")
content.connect(
    "script-message-received::app",
    lambda _, message: print(message.get_js_value().to_string(), flush=True),
)
content.add_script(
    WebKit2.UserScript(
        "window.toApp = (text) => webkit.messageHandlers.app.postMessage(text);" + setup["script"],
        WebKit2.UserContentInjectedFrames.TOP_FRAME,
        WebKit2.UserScriptInjectionTime.START,
    )
)

view = WebKit2.WebView(
    web_context=WebKit2.WebContext.new_ephemeral(),
    user_content_manager=content,
    settings=WebKit2.Settings(enable_media_stream=True, enable_mock_capture_devices=True),
    website_policies=WebKit2.WebsitePolicies(autoplay=WebKit2.AutoplayPolicy.ALLOW),
)
view.connect("permission-request", lambda _, request: request.allow() or True)
view.connect("web-process-terminated", lambda *_: print('{"type":"crashed"}', flush=True))
window = Gtk.Window(child=view)
window.show_all()
view.load_html(setup["html"], setup["baseUrl"])


def post(text):
    event = "new MessageEvent('message', { data: %s })" % json.dumps(text)
    view.evaluate_javascript("dispatchEvent(%s)" % event, -1)


def forward_input():
    for line in sys.stdin:
        GLib.idle_add(post, line)
    GLib.idle_add(view.terminate_web_process)
    GLib.idle_add(Gtk.main_quit)


threading.Thread(target=forward_input, daemon=True).start()
Gtk.main()
