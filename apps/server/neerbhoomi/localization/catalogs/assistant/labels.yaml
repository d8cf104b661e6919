check:
  en: How to tell
  hi: पहचान
  ta: கண்டறிய
your_field:
  en: Your field
  hi: आपका खेत
  ta: உங்கள் வயல்
first:
  en: Without chemicals
  hi: बिना दवा के
  ta: மருந்து இல்லாமல்
product:
  en: If needed
  hi: ज़रूरत हो तो
  ta: தேவைப்பட்டால்
alternative:
  en: Or
  hi: या
  ta: அல்லது
total:
  en: In all
  hi: कुल
  ta: மொத்தம்
note:
  en: Note
  hi: ध्यान दें
  ta: குறிப்பு
varieties:
  en: Varieties
  hi: किस्में
  ta: ரகங்கள்
seed_rate:
  en: Seed
  hi: बीज
  ta: விதை அளவு
seed_treatment:
  en: Seed treatment
  hi: बीज उपचार
  ta: விதை நேர்த்தி
spacing:
  en: Spacing
  hi: दूरी
  ta: இடைவெளி
timing:
  en: When
  hi: कब
  ta: எப்போது
signs:
  en: Signs
  hi: पहचान
  ta: அறிகுறிகள்
storage:
  en: After the harvest
  hi: कटाई के बाद
  ta: அறுவடைக்குப் பின்
support_price:
  en: Support price
  hi: समर्थन मूल्य
  ta: ஆதரவு விலை
benefit:
  en: What you get
  hi: क्या मिलता है
  ta: என்ன கிடைக்கும்
eligibility:
  en: Who qualifies
  hi: किसे मिलता है
  ta: யாருக்குக் கிடைக்கும்
application:
  en: How to apply
  hi: आवेदन कैसे करें
  ta: விண்ணப்பிக்கும் முறை
contact:
  en: Whom to ask
  hi: किससे पूछें
  ta: யாரைக் கேட்பது
website:
  en: Website
  hi: वेबसाइट
  ta: இணையதளம்
helpline:
  en: Call the helpline
  hi: हेल्पलाइन पर फ़ोन करें
  ta: உதவி எண்ணை அழையுங்கள்
action:
  en: What to do
  hi: क्या करें
  ta: செய்ய வேண்டியது
satellite:
  en: Satellite
  hi: सैटेलाइट
  ta: செயற்கைக்கோள்
sensor:
  en: Sensor
  hi: सेंसर
  ta: சென்சார்
sown:
  en: Sown
  hi: बुवाई
  ta: விதைப்பு
sowing:
  en: Sowing
  hi: बुवाई
  ta: விதைப்பு
harvest:
  en: Harvest
  hi: कटाई
  ta: அறுவடை
irrigation:
  en: Irrigation
  hi: सिंचाई
  ta: பாசனம்
growth:
  en: Growth
  hi: बढ़वार
  ta: வளர்ச்சி
