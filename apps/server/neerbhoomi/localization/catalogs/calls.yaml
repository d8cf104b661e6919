not_understood:
  en: "I did not catch that. Please say it again."
  hi: "मैं सुन नहीं पाई। फिर से बोलिए।"
  ta: "சரியாகக் கேட்கவில்லை. மீண்டும் சொல்லுங்கள்."
connection_restored:
  en: "The line broke. If you asked something, please say it again."
  hi: "लाइन कट गई थी। कुछ पूछा हो तो फिर से बोलिए।"
  ta: "இணைப்பு தடைபட்டது. ஏதாவது கேட்டிருந்தால் மீண்டும் சொல்லுங்கள்."
last_minute:
  en: "This call ends in less than a minute."
  hi: "यह कॉल एक मिनट के अंदर खत्म हो जाएगी।"
  ta: "இந்த அழைப்பு ஒரு நிமிடத்திற்குள் முடியும்."

# What a synthesizer is given in place of signs and abbreviations.
spoken:
  range:
    en: "{start} to {end}"
    hi: "{start} से {end}"
    ta: "{start} முதல் {end}"
  celsius:
    en: "{value} degrees"
    hi: "{value} डिग्री"
    ta: "{value} டிகிரி"
  speed:
    en: "{value} kilometres an hour"
    hi: "{value} किलोमीटर प्रति घंटा"
    ta: "மணிக்கு {value} கிலோமீட்டர்"
  # The names of the letters A to Z.
  letters:
    en: "eigh bee see dee ee eff jee aitch eye jay kay el em en oh pee cue ar ess tee you vee double-you ex why zed"
    hi: "ए बी सी डी ई एफ़ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई ज़ेड"
    ta: "ஏ பி சி டி ஈ எஃப் ஜி எச் ஐ ஜே கே எல் எம் என் ஓ பி க்யூ ஆர் எஸ் டி யூ வி டபிள்யூ எக்ஸ் ஒய் இசட்"
