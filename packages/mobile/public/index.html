<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0B1F3A" />
        <title>Cricket Sensor</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="icon" href="/icon-192.png" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                /* A pull to reload would drop the sensors in mid-session. */
                overscroll-behavior-y: none;
            }
            #root {
                display: flex;
            }
            #splash {
                flex: 1;
                display: grid;
                place-content: center;
                padding: 24px;
                overflow: auto;
                background: #0b1f3a;
                color: #fff;
                font:
                    1rem/1.5 system-ui,
                    sans-serif;
                text-align: center;
            }
            #splash p {
                max-width: 22em;
                margin: 0 auto 1em;
                color: #bcccdc;
            }
        </style>
    </head>
    <body>
        <div id="root">
            <main id="splash" aria-live="polite">
                <h1>Cricket Sensor</h1>
                <p>Opening the app. After the first visit it starts with no signal.</p>
                <noscript><p>It needs JavaScript, which this browser has turned off.</p></noscript>
            </main>
        </div>
    </body>
</html>
