# The policy must agree with the app's "Your data" screen and the stores' data-safety answers.
app_name:
  en: "NeerBhoomi"
  hi: "नीरभूमि"
  ta: "நீர்பூமி"
contact:
  title:
    en: "Contact us"
    hi: "हमसे संपर्क करें"
    ta: "எங்களைத் தொடர்புகொள்ள"
  text:
    en: "{operator} answers questions and complaints, also about your data."
    hi: "सवाल या शिकायत हो, आपकी जानकारी के बारे में भी, तो {operator} से संपर्क करें।"
    ta: "கேள்வியோ புகாரோ இருந்தால், உங்கள் தகவல் பற்றியும், {operator} பதில் அளிக்கும்."
support:
  title:
    en: "Help"
    hi: "मदद"
    ta: "உதவி"
  text:
    en: "NeerBhoomi tells you when to water, how much and where. If something does not work, tell us your phone’s model and what you tapped. We never ask for your sign-in code."
    hi: "नीरभूमि बताता है कि पानी कब, कितना और कहाँ देना है। कुछ न चले तो हमें अपने फ़ोन का मॉडल और यह बताइए कि आपने क्या दबाया था। हम आपका साइन-इन कोड कभी नहीं पूछते।"
    ta: "எப்போது, எவ்வளவு, எங்கே தண்ணீர் பாய்ச்ச வேண்டும் என்று நீர்பூமி சொல்லும். ஏதாவது வேலை செய்யாவிட்டால், போன் வகையையும் எதைத் தொட்டீர்கள் என்பதையும் சொல்லுங்கள். உள்நுழைவுக் குறியீட்டை நாங்கள் கேட்கவே மாட்டோம்."
privacy:
  title:
    en: "Privacy policy"
    hi: "गोपनीयता नीति"
    ta: "தனியுரிமைக் கொள்கை"
  introduction:
    en: "This app is free, has no advertisements, and your data is never sold. {operator} is responsible for your data."
    hi: "यह ऐप मुफ़्त है, इसमें विज्ञापन नहीं हैं और आपकी जानकारी कभी बेची नहीं जाती। आपकी जानकारी की ज़िम्मेदारी {operator} की है।"
    ta: "இந்தச் செயலி இலவசம். விளம்பரம் இல்லை; உங்கள் தகவல் விற்கப்படாது. உங்கள் தகவலுக்குப் பொறுப்பு: {operator}."
  stored:
    title:
      en: "What we store"
      hi: "हम क्या रखते हैं"
      ta: "நாங்கள் சேமிப்பவை"
    text:
      en: |-
        Your name, mobile number and settings, and the model, last use and notification address of each phone that is signed in.
        Your fields: their exact boundaries, crops, maps, pump details, sensor readings, and what you record: waterings, rain, soil checks, inspections, fertilizer, sprays and other work, harvests and yields.
        Your conversations with the assistant, as text.
      hi: |-
        आपका नाम, मोबाइल नंबर और सेटिंग, और साइन इन किए हर फ़ोन का मॉडल, आखिरी इस्तेमाल का समय और सूचना भेजने का पता।
        आपके खेत: उनकी सटीक मेड़, फसलें, नक्शे, पंप की जानकारी, सेंसर की रीडिंग, और जो आप दर्ज करते हैं: सिंचाई, बारिश, मिट्टी की जाँच, खेत का मुआयना, खाद, छिड़काव और दूसरे काम, कटाई और उपज।
        सहायक से हुई बातचीत, लिखे हुए रूप में।
      ta: |-
        உங்கள் பெயர், மொபைல் எண், அமைப்புகள், உள்நுழைந்த ஒவ்வொரு போனின் வகை, கடைசியாகப் பயன்படுத்திய நேரம், அறிவிப்பு முகவரி.
        உங்கள் வயல்கள்: சரியான எல்லை, பயிர், வரைபடம், மோட்டார் விவரம், சென்சார் அளவுகள். நீங்கள் பதிபவை: பாசனம், மழை, மண் சோதனை, வயல் ஆய்வு, உரம், தெளிப்பு, பிற வேலைகள், அறுவடை, மகசூல்.
        உதவியாளருடன் நடந்த உரையாடல்கள், எழுத்தாக.
  never_stored:
    title:
      en: "What we never store"
      hi: "हम क्या कभी नहीं रखते"
      ta: "சேமிக்காதவை"
    text:
      en: |-
        Your voice. Our server turns it into text during a call and keeps no recording.
        Camera pictures. They never leave your phone.
        Where you go. Your position is used only while the app is open, to find, draw or walk a field.
      hi: |-
        आपकी आवाज़। कॉल के दौरान हमारा सर्वर इसे लिख लेता है, रिकॉर्ड नहीं करता।
        कैमरे की तस्वीरें। ये आपके फ़ोन से बाहर नहीं जातीं।
        आप कहाँ जाते हैं। आपकी जगह सिर्फ़ ऐप खुला होने पर, खेत ढूँढने, बनाने या उसमें चलने के लिए ली जाती है।
      ta: |-
        உங்கள் குரல். அழைப்பின்போது எங்கள் சர்வர் அதை எழுத்தாக மாற்றும்; பதிவு செய்யாது.
        கேமரா படங்கள். அவை போனை விட்டு வெளியே போகாது.
        நீங்கள் செல்லும் இடங்கள். செயலி திறந்திருக்கும்போது, வயலைத் தேட, வரைய, சுற்றிவர மட்டுமே இருப்பிடம் பயன்படும்.
  purpose:
    title:
      en: "Why we need it"
      hi: "यह क्यों चाहिए"
      ta: "ஏன் தேவை"
    text:
      en: "Only to sign you in, work out your advice, send your alerts and fix faults. It is encrypted between your phone and our server, and no other farmer can see it."
      hi: "सिर्फ़ आपको साइन इन कराने, सलाह बनाने, चेतावनी भेजने और खराबी ठीक करने के लिए। फ़ोन और हमारे सर्वर के बीच यह एन्क्रिप्ट होकर जाती है, और कोई दूसरा किसान इसे नहीं देख सकता।"
      ta: "உள்நுழைய, ஆலோசனை கணக்கிட, எச்சரிக்கை அனுப்ப, கோளாறு சரிசெய்ய மட்டுமே. போனுக்கும் சர்வருக்கும் இடையே மறையாக்கம் செய்யப்படும். வேறு விவசாயி பார்க்க முடியாது."
  shared:
    title:
      en: "What other services get"
      hi: "दूसरी सेवाओं को क्या मिलता है"
      ta: "பிற சேவைகள் பெறுபவை"
    text:
      en: |-
        Open-Meteo and Copernicus get the rough area of a field, without your name or number.
        Google Maps gets the part of the map that you look at, and details of your phone.
        The SMS service gets your number and the code. Expo and Google or Apple carry the text of alerts.
        Google’s Crashlytics gets an installation id, the phone model and where the app failed. Never your number, fields or words.
      hi: |-
        Open-Meteo और Copernicus को खेत के आसपास का इलाका मिलता है, आपके नाम या नंबर के बिना।
        गूगल मैप को नक्शे का वह हिस्सा मिलता है जो आप देखते हैं, और फ़ोन का ब्योरा।
        SMS सेवा को आपका नंबर और कोड मिलता है। चेतावनी का संदेश Expo और Google या Apple पहुँचाते हैं।
        Google Crashlytics को ऐप की इंस्टॉल आईडी, फ़ोन का मॉडल और खराबी का ब्योरा मिलता है। आपका नंबर, खेत या बातें कभी नहीं।
      ta: |-
        Open-Meteo, Copernicus வயலின் சுற்று வட்டாரத்தை மட்டும் பெறும். பெயரோ எண்ணோ இல்லை.
        நீங்கள் பார்க்கும் வரைபடப் பகுதியையும் போன் விவரத்தையும் கூகுள் மேப் பெறும்.
        SMS சேவை உங்கள் எண்ணையும் குறியீட்டையும் பெறும். எச்சரிக்கைகள் Expo, Google அல்லது Apple வழியே வரும்.
        நிறுவல் அடையாளம், போன் வகை, கோளாறு ஆகியவற்றை Google Crashlytics பெறும். உங்கள் எண், வயல், பேச்சை அனுப்புவதில்லை.
  retention:
    title:
      en: "How long we keep it"
      hi: "हम इसे कब तक रखते हैं"
      ta: "எவ்வளவு காலம் வைத்திருப்போம்"
    text:
      en: |-
        Until you delete it or your account. It is then erased at once, and leaves our backups within 30 days.
        When a phone is signed out from another one, or the account is deleted, we keep that sign-in’s random id for two years, so that the phone erases its copy. It is not linked to your name or number.
        To prevent misuse, we count requests by internet address and keep technical logs. They hold no name, number or conversation.
      hi: |-
        जब तक आप इसे या अपना खाता न हटाएँ। तब यह तुरंत मिट जाती है, और 30 दिन के अंदर बैकअप से भी।
        किसी फ़ोन को दूसरे फ़ोन से साइन आउट करने या खाता हटाने पर हम उस साइन इन की आईडी दो साल रखते हैं, ताकि वह फ़ोन अपनी कॉपी मिटा दे। यह आपके नाम या नंबर से जुड़ी नहीं होती।
        दुरुपयोग रोकने के लिए हम इंटरनेट पते के हिसाब से अनुरोध गिनते हैं और तकनीकी लॉग रखते हैं। इनमें नाम, नंबर या बातचीत नहीं होती।
      ta: |-
        நீங்கள் அதையோ கணக்கையோ நீக்கும் வரை. நீக்கியதும் உடனே அழியும்; காப்பு நகல்களில் 30 நாட்களுக்குள் அழியும்.
        ஒரு போனை வேறு போனிலிருந்து வெளியேற்றினாலோ கணக்கை நீக்கினாலோ, அந்த போன் தன் நகலை அழிப்பதற்காக அந்த உள்நுழைவின் அடையாளத்தை இரண்டு ஆண்டுகள் வைத்திருப்போம். அது உங்கள் பெயருடனோ எண்ணுடனோ இணைந்திருக்காது.
        தவறான பயன்பாட்டைத் தடுக்க, இணைய முகவரி வாரியாகக் கோரிக்கைகளை எண்ணி, தொழில்நுட்பப் பதிவுகளை வைக்கிறோம். அவற்றில் பெயர், எண், உரையாடல் இருக்காது.
  choices:
    title:
      en: "Your choices"
      hi: "आपके अधिकार"
      ta: "உங்கள் உரிமைகள்"
    text:
      en: |-
        You can see, correct and delete your fields and conversations in the app, and refuse any permission in the phone’s settings.
        To withdraw your consent, delete your account in Settings or with the link below.
      hi: |-
        आप ऐप में अपने खेत और बातचीत देख, सुधार और हटा सकते हैं, और फ़ोन की सेटिंग में कोई भी अनुमति बंद कर सकते हैं।
        सहमति वापस लेने के लिए सेटिंग में या नीचे दिए लिंक से खाता हटा दें।
      ta: |-
        வயல்களையும் உரையாடல்களையும் செயலியில் பார்க்கலாம், திருத்தலாம், நீக்கலாம். எந்த அனுமதியையும் போன் அமைப்புகளில் மறுக்கலாம்.
        ஒப்புதலைத் திரும்பப் பெற, அமைப்புகளிலோ கீழுள்ள இணைப்பிலோ கணக்கை நீக்குங்கள்.
  children:
    title:
      en: "Children"
      hi: "बच्चे"
      ta: "குழந்தைகள்"
    text:
      en: "The app is meant for people aged 18 or over."
      hi: "यह ऐप 18 साल या उससे बड़े लोगों के लिए है।"
      ta: "இந்தச் செயலி 18 வயது நிரம்பியவர்களுக்கானது."
deletion:
  title:
    en: "Delete your account"
    hi: "खाता हटाएँ"
    ta: "கணக்கை நீக்க"
  warning:
    en: "Your name, number, fields, records and conversations are erased at once, for good. They leave our backups within 30 days."
    hi: "आपका नाम, नंबर, खेत, हिसाब और बातचीत तुरंत मिट जाएँगे और वापस नहीं आ सकेंगे। बैकअप से ये 30 दिन के अंदर मिट जाते हैं।"
    ta: "பெயர், எண், வயல்கள், பதிவுகள், உரையாடல்கள் உடனே அழியும்; திரும்பப் பெற முடியாது. காப்பு நகல்களில் 30 நாட்களுக்குள் அழியும்."
  phone:
    label:
      en: "The mobile number of your account"
      hi: "आपके खाते का मोबाइल नंबर"
      ta: "கணக்கின் மொபைல் எண்"
    action:
      en: "Send code to delete"
      hi: "हटाने का कोड भेजें"
      ta: "குறியீடு அனுப்பு"
  code:
    label:
      en: "The code that we sent to {phone}"
      hi: "{phone} पर भेजा गया कोड"
      ta: "{phone} எண்ணுக்கு வந்த குறியீடு"
    action:
      en: "Delete my account for good"
      hi: "मेरा खाता हमेशा के लिए हटाएँ"
      ta: "கணக்கை நிரந்தரமாக நீக்கு"
  deleted:
    title:
      en: "Your account has been deleted"
      hi: "आपका खाता हटा दिया गया है"
      ta: "கணக்கு நீக்கப்பட்டது"
    text:
      en: "Uninstall the app to remove the copy on your phone too."
      hi: "फ़ोन में रखी कॉपी मिटाने के लिए ऐप भी हटा दें।"
      ta: "போனில் உள்ள நகலையும் அழிக்கச் செயலியை நீக்குங்கள்."
  no_account:
    title:
      en: "This number has no account"
      hi: "इस नंबर पर कोई खाता नहीं है"
      ta: "இந்த எண்ணுக்குக் கணக்கு இல்லை"
    text:
      en: "If you signed in with another number, try that one."
      hi: "किसी और नंबर से साइन इन किया हो तो वह नंबर डालें।"
      ta: "வேறு எண்ணில் உள்நுழைந்திருந்தால் அந்த எண்ணை முயலுங்கள்."
  dormant:
    title:
      en: "We must check that the account is yours"
      hi: "हमें जाँचना होगा कि खाता आपका है"
      ta: "கணக்கு உங்களுடையதா என்று சரிபார்க்க வேண்டும்"
    text:
      en: "It has not been used for months, so nothing was deleted. Contact us, or sign in to the app and delete it in Settings."
      hi: "यह कई महीनों से इस्तेमाल नहीं हुआ, इसलिए कुछ नहीं हटाया गया। हमसे संपर्क करें, या ऐप में साइन इन करके सेटिंग से हटाएँ।"
      ta: "பல மாதங்களாகப் பயன்படாததால் எதுவும் நீக்கப்படவில்லை. எங்களைத் தொடர்புகொள்ளுங்கள், அல்லது செயலியில் உள்நுழைந்து அமைப்புகளில் நீக்குங்கள்."
  errors:
    invalid_phone:
      en: "Check the number. Outside India, start with + and the country code."
      hi: "नंबर जाँच लें। भारत से बाहर का नंबर + और देश के कोड से शुरू करें।"
      ta: "எண்ணைச் சரிபாருங்கள். வெளிநாட்டு எண்ணை + மற்றும் நாட்டுக் குறியீட்டுடன் எழுதுங்கள்."
    code_recently_sent:
      en: "We have just sent a code. Please use that one."
      hi: "कोड अभी भेजा गया है। वही डालें।"
      ta: "இப்போதுதான் குறியீடு அனுப்பினோம். அதையே உள்ளிடுங்கள்."
    code_wrong:
      en: "That code is wrong. Check the message and try again."
      hi: "कोड गलत है। संदेश देखकर फिर डालें।"
      ta: "குறியீடு தவறு. செய்தியைப் பார்த்து மீண்டும் உள்ளிடுங்கள்."
    code_expired:
      en: "That code no longer works. Wait a minute and ask for a new one."
      hi: "यह कोड अब नहीं चलेगा। एक मिनट रुककर नया कोड मँगाएँ।"
      ta: "இந்தக் குறியீடு இனி செல்லாது. ஒரு நிமிடம் கழித்துப் புதியதைக் கேளுங்கள்."
    code_not_sent:
      en: "We cannot send a code right now. Please try later."
      hi: "अभी कोड नहीं भेजा जा सकता। बाद में कोशिश करें।"
      ta: "இப்போது குறியீடு அனுப்ப முடியவில்லை. பிறகு முயலுங்கள்."
