irrigation:
  en: Should I water today?
  hi: क्या आज पानी दूँ?
  ta: இன்று தண்ணீர் பாய்ச்சலாமா?
weather:
  en: Will it rain?
  hi: क्या बारिश होगी?
  ta: மழை வருமா?
crop_health:
  en: How is my crop?
  hi: मेरी फसल कैसी है?
  ta: என் பயிர் எப்படி இருக்கிறது?
fertilizer:
  en: How much urea?
  hi: यूरिया कितना डालूँ?
  ta: யூரியா எவ்வளவு போட வேண்டும்?
spray:
  en: Can I spray today?
  hi: क्या आज छिड़काव करूँ?
  ta: இன்று மருந்து தெளிக்கலாமா?
next_watering:
  en: When should I irrigate next?
  hi: अगली सिंचाई कब करनी है?
  ta: அடுத்த பாசனம் எப்போது?
watered:
  en: I watered today
  hi: आज मैंने सिंचाई कर दी
  ta: இன்று தண்ணி விட்டுட்டேன்
why:
  en: Why?
  hi: क्यों?
  ta: ஏன்?
tomorrow:
  en: And tomorrow?
  hi: और कल?
  ta: நாளைக்கு?
'yes':
  en: 'Yes'
  hi: हाँ
  ta: ஆம்
'no':
  en: 'No'
  hi: नहीं
  ta: இல்லை
unsure:
  en: Not sure
  hi: पता नहीं
  ta: தெரியவில்லை
sowing:
  en: When should I sow?
  hi: बुवाई कब करूँ?
  ta: எப்போது விதைக்கலாம்?
variety:
  en: Which variety is best?
  hi: कौन सी किस्म अच्छी है?
  ta: எந்த ரகம் நல்லது?
seed_rate:
  en: How much seed?
  hi: बीज कितना लगेगा?
  ta: எவ்வளவு விதை வேண்டும்?
seed_treatment:
  en: How do I treat the seed?
  hi: बीज उपचार कैसे करें?
  ta: விதை நேர்த்தி எப்படிச் செய்வது?
price:
  en: What is the market price?
  hi: मंडी भाव क्या है?
  ta: சந்தை விலை என்ன?
pm_kisan:
  en: What is PM-KISAN?
  hi: पीएम किसान योजना क्या है?
  ta: பிஎம் கிசான் திட்டம் என்றால் என்ன?
insurance:
  en: Crop insurance
  hi: फसल बीमा
  ta: பயிர்க் காப்பீடு
credit_card:
  en: Kisan Credit Card
  hi: किसान क्रेडिट कार्ड
  ta: கிசான் கடன் அட்டை
eligibility:
  en: Who is eligible?
  hi: कौन पात्र है?
  ta: யாருக்குத் தகுதி உண்டு?
application:
  en: How do I register?
  hi: आवेदन कैसे करें?
  ta: எப்படி விண்ணப்பிப்பது?
yellow_leaves:
  en: The leaves are turning yellow
  hi: पत्तियाँ पीली हो रही हैं
  ta: இலைகள் மஞ்சளாக மாறுகின்றன
leaf_spots:
  en: There are spots on the leaves
  hi: पत्तों पर धब्बे हैं
  ta: இலையில் புள்ளிகள் இருக்கு
wilting:
  en: The plants are wilting
  hi: पौधे मुरझा रहे हैं
  ta: செடிகள் வாடுகின்றன
insects:
  en: There are insects
  hi: कीड़े लग गए हैं
  ta: பூச்சி இருக்கு
rice:
  en: Paddy
  hi: धान
  ta: நெல்
wheat:
  en: Wheat
  hi: गेहूँ
  ta: கோதுமை
cotton:
  en: Cotton
  hi: कपास
  ta: பருத்தி
maize:
  en: Maize
  hi: मक्का
  ta: மக்காச்சோளம்
more:
  en: Tell me more
  hi: और बताइए
  ta: இன்னும் சொல்லுங்கள்
undo:
  en: Undo that
  hi: इसे हटा दो
  ta: அதை நீக்குங்கள்
spray_interval:
  en: When again?
  hi: दोबारा कब?
  ta: மறுபடி எப்போது?
waiting_period:
  en: Harvest how long after spraying?
  hi: दवा के कितने दिन बाद कटाई?
  ta: தெளித்து எத்தனை நாளில் அறுவடை?
other_product:
  en: Another medicine?
  hi: कोई और दवा?
  ta: வேறு மருந்து?
