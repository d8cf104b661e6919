title:
  en: '{problem} in {crop}'
  hi: '{crop} की फसल में {problem}'
  ta: '{crop} பயிரில் {problem}'
any_problem:
  en: pests and diseases
  hi: कीट और रोग
  ta: பூச்சி நோய்
causes:
  en: For {subject}, first suspect {causes}.
  hi: '{subject} हो तो पहला शक {causes} का है।'
  ta: '{subject} என்றால் {causes} காரணமாக இருக்கலாம்.'
if_cause:
  en: 'If it is {cause}: {practice}'
  hi: '{cause} हो तो: {practice}'
  ta: '{cause} என்றால்: {practice}'
unconfirmed:
  en: Possible cause
  hi: संभावित कारण
  ta: சாத்தியமான காரணம்
conclusion:
  signs:
    en: Then it is probably {cause}.
    hi: तो संभावित कारण {cause} है।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}.
  weather:
    en: Then it is probably {cause}, which the recent weather at your field favours.
    hi: तो संभावित कारण {cause} है, और आपके खेत का हाल का मौसम भी इसे बढ़ाने वाला है।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}; உங்கள் வயலின் சமீபத்திய வானிலையும் அதற்குச் சாதகம்.
  image:
    en: Then it is probably {cause}, which also fits your field's satellite image.
    hi: तो संभावित कारण {cause} है, और खेत की सैटेलाइट तस्वीर भी इससे मेल खाती है।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}; வயலின் செயற்கைக்கோள் படமும் அதற்குப் பொருந்துகிறது.
  both:
    en: Then it is probably {cause}, which also fits your field's weather and satellite image.
    hi: तो संभावित कारण {cause} है, और खेत का मौसम और सैटेलाइट तस्वीर भी इससे मेल खाते हैं।
    ta: அப்படியானால் இது பெரும்பாலும் {cause}; வயலின் வானிலையும் செயற்கைக்கோள் படமும் அதற்குப் பொருந்துகின்றன.
evidence:
  weather:
    en: The recent weather favours it.
    hi: हाल का मौसम इसे बढ़ाने वाला है।
    ta: சமீபத்திய வானிலை இதற்குச் சாதகமாக உள்ளது.
  ndvi_patches:
    en: The satellite shows weak patches.
    hi: सैटेलाइट में कमज़ोर हिस्से दिख रहे हैं।
    ta: செயற்கைக்கோள் படத்தில் பலவீனமான திட்டுகள் தெரிகின்றன.
  ndvi_decline:
    en: The satellite shows the crop losing greenness.
    hi: सैटेलाइट में हरियाली घटती दिख रही है।
    ta: செயற்கைக்கோள் படத்தில் பசுமை குறைகிறது.
  ndre_low:
    en: The satellite shows pale leaves.
    hi: सैटेलाइट में पत्तियाँ फीकी दिख रही हैं।
    ta: செயற்கைக்கோள் படத்தில் இலைகள் வெளிறித் தெரிகின்றன.
  ndwi_low:
    en: The satellite shows little water in the leaves.
    hi: सैटेलाइट में पत्तियों में पानी कम दिख रहा है।
    ta: செயற்கைக்கோள் படத்தில் இலைகளில் நீர் குறைவாகத் தெரிகிறது.
describe:
  en: What do you see on the {crop} plants?
  hi: '{crop} के पौधों पर आपको क्या दिख रहा है?'
  ta: '{crop} செடிகளில் என்ன தெரிகிறது?'
undiagnosed:
  en: I cannot tell what this is, so show a plant to your agriculture officer before you spray.
  hi: मैं इसकी पहचान नहीं कर पा रही, छिड़काव से पहले एक पौधा कृषि अधिकारी को दिखाएँ।
  ta: இது என்ன என்று என்னால் சொல்ல முடியவில்லை; மருந்து தெளிக்கும் முன் ஒரு செடியை வேளாண் அலுவலரிடம் காட்டுங்கள்.
no_product:
  en: I know no product for this crop, so ask the Kisan Call Centre on {phone} before you spray.
  hi: इस फसल के लिए दवा मुझे नहीं पता, छिड़काव से पहले किसान कॉल सेंटर {phone} पर पूछ लें।
  ta: இந்தப் பயிருக்கான மருந்து எனக்குத் தெரியாது; தெளிக்கும் முன் கிசான் அழைப்பு மையம் {phone} எண்ணில் கேளுங்கள்.
unknown_product:
  en: I have no checked dose of that product for {crop}, so use it only as its label says.
  hi: '{crop} के लिए इस दवा की जाँची हुई मात्रा मेरे पास नहीं है, इसे लेबल के अनुसार ही इस्तेमाल करें।'
  ta: '{crop} பயிருக்கு அந்த மருந்தின் சரிபார்த்த அளவு என்னிடம் இல்லை; லேபிளில் உள்ளபடி மட்டும் பயன்படுத்துங்கள்.'
if_needed:
  en: If it spreads, {remedy}
  hi: समस्या बढ़े तो {remedy}
  ta: பாதிப்பு அதிகமானால் {remedy}
name_pest:
  en: Tell me the pest or what you see, and I will suggest another way.
  hi: कीट का नाम या लक्षण बताइए, मैं दूसरा उपाय बताऊँगी।
  ta: பூச்சியின் பெயரையோ அறிகுறியையோ சொல்லுங்கள், வேறு வழி சொல்கிறேன்.
unknown_name:
  en: I do not know a pest or disease by that name.
  hi: इस नाम का कीट या रोग मैं नहीं पहचानती।
  ta: அந்தப் பெயரில் பூச்சியோ நோயோ எனக்குத் தெரியாது.
assumed:
  en: In {crop}, this is most likely {cause}.
  hi: '{crop} में यह शायद {cause} है।'
  ta: '{crop} பயிரில் இது பெரும்பாலும் {cause}.'
signs:
  en: 'To recognize {problem} in {crop}, check this: {question}'
  hi: '{crop} में {problem} पहचानने के लिए यह देखें: {question}'
  ta: '{crop} பயிரில் {problem} உள்ளதா என்று அறிய இதைப் பாருங்கள்: {question}'
risks:
  en: In {crop}, watch for {problems}. Walk the field twice a week, and tell me what you see.
  hi: '{crop} में {problems} पर नज़र रखें। हफ़्ते में दो बार खेत देखें और जो दिखे मुझे बताएं।'
  ta: '{crop} பயிரில் {problems} வருகிறதா என்று கவனியுங்கள். வாரம் இருமுறை வயலைப் பார்த்து, தெரிவதைச் சொல்லுங்கள்.'
origin:
  pest:
    en: It breeds on weeds and old crop waste, thrives on a crop with too much urea, and spreads from plant to plant.
    hi: यह खरपतवार और पुरानी फसल के कचरे में पनपता है, ज़्यादा यूरिया से बढ़ता है और एक पौधे से दूसरे में फैलता है।
    ta: இது களைகளிலும் பழைய பயிர்க் கழிவிலும் பெருகி, அதிக யூரியா இட்ட பயிரில் செடிக்குச் செடி பரவும்.
  animal:
    en: They come from bunds and scrub nearby, most of all when the crop is the only food.
    hi: ये पास की मेड़ों और झाड़ियों से आते हैं, खासकर जब खाने को फसल ही बची हो।
    ta: இவை அருகிலுள்ள வரப்பு, புதர்களிலிருந்து, வேறு உணவு இல்லாதபோது அதிகம் வரும்.
  disease:
    en: A fungus causes it, from seed, soil or the air. It spreads fast in damp weather and a dense crop, so act early.
    hi: यह बीज, मिट्टी या हवा से आई फफूंद से होता है। नम मौसम और घनी फसल में तेज़ी से फैलता है, इसलिए जल्दी उपाय करें।
    ta: விதை, மண் அல்லது காற்றில் வரும் பூஞ்சையே காரணம். ஈரமான வானிலையிலும் அடர்ந்த பயிரிலும் வேகமாகப் பரவும்; உடனே கவனியுங்கள்.
  bacteria:
    en: Bacteria cause it. They spread with water, rain and tools, and faster with too much urea.
    hi: यह जीवाणु से होता है, जो पानी, बारिश और औज़ारों से फैलते हैं, और ज़्यादा यूरिया से और तेज़।
    ta: பாக்டீரியாவே காரணம். நீர், மழை, கருவிகள் மூலம் பரவும்; அதிக யூரியாவால் வேகமாகும்.
  virus:
    en: It is carried to healthy plants by sucking insects or infected planting material. A sick plant does not recover.
    hi: इसे रस चूसने वाले कीट या रोगी बीज-पौध स्वस्थ पौधों तक पहुंचाते हैं। रोगी पौधा ठीक नहीं होता।
    ta: சாறு உறிஞ்சும் பூச்சிகள் அல்லது நோயுற்ற விதை, நாற்று மூலம் பரவும். நோயுற்ற செடி குணமாகாது.
  deficiency:
    en: The soil lacks this nutrient, or cold or waterlogged roots cannot take it up. It does not spread, but it lowers the yield.
    hi: मिट्टी में इस तत्व की कमी है, या ठंड और जलभराव में जड़ें इसे ले नहीं पातीं। यह फैलता नहीं, पर पैदावार घटाता है।
    ta: மண்ணில் இந்தச் சத்து குறைவு, அல்லது குளிர், நீர்த்தேக்கத்தால் வேர் அதை எடுக்கவில்லை. இது பரவாது; ஆனால் மகசூல் குறையும்.
  disorder:
    en: Weather, water or feeding causes it, not a germ, so it does not spread.
    hi: यह मौसम, पानी या पोषण की गड़बड़ी से होता है, किसी रोगाणु से नहीं, इसलिए फैलता नहीं।
    ta: வானிலை, நீர் அல்லது ஊட்டக் கோளாறே காரணம்; கிருமி அல்ல, எனவே பரவாது.
general_advice:
  en: I have no guide for “{word}”, so this is general advice.
  hi: “{word}” की अलग जानकारी मेरे पास नहीं है, इसलिए यह आम सलाह है।
  ta: “{word}” பற்றித் தனித் தகவல் இல்லை, எனவே இது பொதுவான ஆலோசனை.
name_crop:
  en: Wear gloves and a mask. Tell me the crop, and I can name a stronger product.
  hi: दस्ताने और मास्क पहनें। फसल बताएं तो और असरदार दवा बता सकती हूँ।
  ta: கையுறை, முகக்கவசம் அணியுங்கள். பயிரைச் சொன்னால் இன்னும் வலுவான மருந்து சொல்வேன்.
