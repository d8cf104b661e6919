- code: frost_protection
  category: weather
  name: {en: frost protection, hi: पाले से बचाव, ta: உறைபனிப் பாதுகாப்பு}
  aliases: [protect from frost, from frost, cold wave, from cold, पाले से, पाला से, ठंड से बचा, शीतलहर, pale se, pala se, thand se bacha, பனியிலிருந்து, பனி பாதிப்பு, pani pathippu]
  facts:
    - text:
        en: Irrigate lightly on the evening before a clear, still, cold night, because moist soil holds heat. Cover nurseries and young plants with straw or sheets until morning.
        hi: साफ, शांत और ठंडी रात से पहले शाम को हल्की सिंचाई करें, क्योंकि नम मिट्टी गर्मी रोकती है। नर्सरी और छोटे पौधों को सुबह तक पुआल या चादर से ढकें।
        ta: தெளிவான கடும் குளிர் இரவுக்கு முன் மாலையில் லேசாக நீர் பாய்ச்சுங்கள்; ஈர மண் வெப்பத்தைத் தக்கவைக்கும். நாற்றங்காலையும் இளம் செடிகளையும் காலை வரை வைக்கோல் அல்லது துணியால் மூடுங்கள்.
      details:
        - en: Potato, mustard, pea, tomato and young fruit trees suffer most.
          hi: आलू, सरसों, मटर, टमाटर और छोटे फलदार पौधों को सबसे ज़्यादा नुकसान होता है।
          ta: உருளை, கடுகு, பட்டாணி, தக்காளி, இளம் பழமரங்களே அதிகம் பாதிக்கும்.
        - en: Do not prune the damaged parts until the cold has passed.
          hi: ठंड निकलने तक झुलसे हिस्से न काटें।
          ta: குளிர் முடியும் வரை கருகிய பகுதிகளை வெட்டாதீர்கள்.
      sources: [model_written]

- code: heat_protection
  category: weather
  name: {en: heat protection, hi: गर्मी से बचाव, ta: வெப்பப் பாதுகாப்பு}
  aliases: [protect from heat, from heat, heat stress, गर्मी से, लू से, garmi se, loo se, வெயிலில் இருந்து, வெயிலிலிருந்து, வெப்பத்திலிருந்து, veyil la irunthu]
  facts:
    - text:
        en: Irrigate lightly and more often, in the evening or early morning, above all at flowering and grain filling. Mulch the soil and shade nurseries.
        hi: शाम या सुबह जल्दी, हल्की और बार-बार सिंचाई करें, खासकर फूल और दाना भरने के समय। मिट्टी पर मल्च बिछाएं और नर्सरी पर छाया करें।
        ta: மாலையிலோ அதிகாலையிலோ லேசாக அடிக்கடி நீர் பாய்ச்சுங்கள், குறிப்பாகப் பூக்கும், மணி பிடிக்கும் பருவத்தில். மண்ணுக்கு மூடாக்கும் நாற்றங்காலுக்கு நிழலும் இடுங்கள்.
      details:
        - en: Do not spray or spread urea in the midday heat.
          hi: दोपहर की गर्मी में न छिड़काव करें न यूरिया डालें।
          ta: நண்பகல் வெயிலில் மருந்து தெளிக்கவோ யூரியா இடவோ வேண்டாம்.
      sources: [model_written]

- code: heavy_rain_protection
  category: weather
  name: {en: heavy rain protection, hi: भारी बारिश से बचाव, ta: கனமழைப் பாதுகாப்பு}
  aliases: [protect from rain, from heavy rain, after heavy rain, flooded field, flood, water stagnation, drainage, बारिश से बचा, पानी भर गया, बाढ़, जल निकासी, barish se bacha, pani bhar gaya, மழையிலிருந்து, வெள்ளம், தண்ணீர் தேங்கி, வடிகால், thanni thengi]
  facts:
    - text:
        en: Open the drains before the rain, and put off irrigation, fertilizer and sprays. Afterwards let the water out within a day or two, and give a little urea once the soil can be walked on.
        hi: बारिश से पहले नालियां खोल दें और सिंचाई, खाद व छिड़काव टाल दें। बाद में एक-दो दिन के भीतर पानी निकालें और खेत चलने लायक होने पर थोड़ा यूरिया दें।
        ta: மழைக்கு முன் வடிகால்களைத் திறந்து, பாசனம், உரம், மருந்தைத் தள்ளிப்போடுங்கள். மழைக்குப் பின் ஓரிரு நாளில் நீரை வடித்து, மண் இறுகியதும் சிறிது யூரியா இடுங்கள்.
      details:
        - en: Harvest what is ripe and keep it covered on high ground.
          hi: पकी फसल काटकर ऊंची जगह ढककर रखें।
          ta: முற்றிய பயிரை அறுத்து மேடான இடத்தில் மூடி வையுங்கள்.
        - en: If the crop is insured, report the loss on 14447 within 72 hours.
          hi: फसल का बीमा हो तो 72 घंटे में 14447 पर नुकसान बताएं।
          ta: காப்பீடு இருந்தால் 72 மணி நேரத்துக்குள் 14447 எண்ணில் சேதத்தைத் தெரிவியுங்கள்.
      sources: [model_written]

- code: storm_protection
  category: weather
  name: {en: wind and hail protection, hi: आंधी और ओलों से बचाव, ta: 'புயல், ஆலங்கட்டிப் பாதுகாப்பு'}
  aliases: [hail damage, from hail, from wind, from cyclone, wind damage, आंधी से, ओलों से, ओलावृष्टि से, aandhi se, ole se, காற்றிலிருந்து, புயலில் இருந்து, புயல் சேதம்]
  facts:
    - text:
        en: Before strong wind, stop irrigating, prop bananas and tie sugarcane and vegetables. After wind or hail, drain the field and remove the broken parts so that they do not rot.
        hi: तेज़ हवा से पहले सिंचाई रोकें, केले को सहारा दें और गन्ने व सब्ज़ियों को बांधें। आंधी या ओलों के बाद पानी निकालें और टूटे हिस्से हटाएं ताकि सड़न न फैले।
        ta: பலத்த காற்றுக்கு முன் பாசனத்தை நிறுத்தி, வாழைக்கு முட்டுக் கொடுத்து, கரும்பையும் காய்கறிச் செடிகளையும் கட்டுங்கள். பிறகு நீரை வடித்து, ஒடிந்த பகுதிகளை அழுகும் முன் அகற்றுங்கள்.
      details:
        - en: If the crop is insured, report the loss on 14447 within 72 hours.
          hi: फसल का बीमा हो तो 72 घंटे में 14447 पर नुकसान बताएं।
          ta: காப்பீடு இருந்தால் 72 மணி நேரத்துக்குள் 14447 எண்ணில் சேதத்தைத் தெரிவியுங்கள்.
      sources: [model_written]

- code: fog_protection
  category: weather
  name: {en: long fog, hi: लंबा कोहरा, ta: நீடித்த மூடுபனி}
  facts:
    - text:
        en: Long fog keeps leaves wet, which brings blight in potato, rust in wheat and aphids in mustard. Check the crop every second day, hold back urea, and spray only on dry leaves.
        hi: लंबे कोहरे में पत्ते गीले रहते हैं, जिससे आलू में झुलसा, गेहूं में रतुआ और सरसों में माहू आता है। हर दूसरे दिन फसल देखें, यूरिया रोकें और सूखे पत्तों पर ही छिड़कें।
        ta: நீடித்த பனியில் இலை ஈரமாகவே இருப்பதால் கருகல், துரு நோய், அசுவினி வரும். இரண்டு நாளுக்கு ஒருமுறை பயிரைப் பாருங்கள்; யூரியாவை நிறுத்தி, உலர்ந்த இலையில் மட்டும் தெளியுங்கள்.
      sources: [model_written]

- code: monsoon_outlook
  category: weather
  name: {en: the monsoon, hi: मानसून, ta: பருவமழை}
  facts:
    - text:
        en: I can forecast only two weeks. The monsoon usually reaches Kerala on 1 June and the north by early July, and Tamil Nadu's own rains start around 20 October.
        hi: मैं सिर्फ़ दो हफ़्ते का अनुमान बता सकती हूँ। मानसून आम तौर पर 1 जून को केरल और जुलाई की शुरुआत तक उत्तर भारत पहुंचता है; तमिलनाडु की बारिश 20 अक्टूबर के आसपास शुरू होती है।
        ta: இரண்டு வாரத்துக்கு மட்டுமே என்னால் கணிக்க முடியும். தென்மேற்குப் பருவமழை வழக்கமாக ஜூன் 1 அன்று கேரளத்திலும், வடகிழக்குப் பருவமழை அக்டோபர் 20 வாக்கில் தமிழ்நாட்டிலும் தொடங்கும்.
      sources: [model_written]

- code: forecast_reliability
  category: weather
  name: {en: how sure the forecast is, hi: अनुमान कितना पक्का है, ta: முன்னறிவிப்பின் உறுதி}
  facts:
    - text:
        en: The forecast is fairly sure for three days and less so after that, and a local shower can miss your field. Tell me the rain that you really got, and I correct the advice.
        hi: तीन दिन तक का अनुमान काफ़ी पक्का होता है, उसके बाद कम, और छिटपुट बारिश आपके खेत से चूक सकती है। असल बारिश मुझे बताएं, मैं सलाह सुधार दूँगी।
        ta: மூன்று நாள் வரை முன்னறிவிப்பு ஓரளவு உறுதி; பிறகு குறையும். சிறு மழை உங்கள் வயலைத் தவறலாம். பெய்த மழையைச் சொன்னால் ஆலோசனையைத் திருத்துவேன்.
      sources: [model_written]
